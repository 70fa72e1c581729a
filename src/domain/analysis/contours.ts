import type { AnalysisJob } from './job';
import type { ProbedField } from './probing';
import { findPrecedingProbe, PROBE_STRIDE } from './sampleGrid';
import { evaluateNode, findBoundaryPoint, type ThreatField } from './threatField';
import type { Point } from '../geometry/point';

/** Two adjacent nodes on opposite sides of a contour. */
interface Crossing {
  inside: number;
  outside: number;
}

/** The state of tracing the area that at least `minCount` attackers threaten. */
interface Trace {
  field: ThreatField;
  minCount: number;
  /** The start nodes of the spans to search for rings. Grows while it is iterated. */
  spanQueue: Set<number>;
  /** The left node of each crossing within a span that is already part of a ring. */
  tracedNodes: Set<number>;
}

/** One step of marching squares: returns where the contour leaves the cell that it enters at `crossing`. */
function* findNextCrossing({ field, minCount }: Trace, { inside, outside }: Crossing): AnalysisJob<Crossing> {
  // The contour runs a quarter turn clockwise from `outward`, with the inside on its right.
  const outward = outside - inside;
  const forward = Math.abs(outward) === 1 ? outward * field.grid.nodesPerRow : -Math.sign(outward);
  const right = inside + forward;
  const left = outside + forward;
  // Testing `left` first connects the inside nodes of a saddle.
  if ((yield* evaluateNode(field, left)).length >= minCount) return { inside: left, outside };
  if ((yield* evaluateNode(field, right)).length >= minCount) return { inside: right, outside: left };
  return { inside, outside: right };
}

/**
 * Queues the span that `crossing` lies in, if any, and returns its start node. A second ring may cross that
 * span without its ends showing it, and omitting that ring would invert the even-odd fill inside it.
 */
function recordCrossing(trace: Trace, { inside, outside }: Crossing): number | null {
  if (Math.abs(outside - inside) !== 1) return null;
  const leftNode = Math.min(inside, outside);
  const startNode = findPrecedingProbe(trace.field.grid, leftNode);
  if (startNode !== null) {
    trace.tracedNodes.add(leftNode);
    trace.spanQueue.add(startNode);
  }
  return startNode;
}

/** Returns the ring through `start`, or null when it encloses no probe and so was found only by chance. */
function* traceRing(trace: Trace, start: Crossing): AnalysisJob<Point[] | null> {
  const ring: Point[] = [];
  const oddlyCrossedSpans = new Set<number>();
  let crossing = start;
  do {
    const spanNode = recordCrossing(trace, crossing);
    if (spanNode !== null && !oddlyCrossedSpans.delete(spanNode)) oddlyCrossedSpans.add(spanNode);
    ring.push(yield* findBoundaryPoint(trace.field, crossing.inside, crossing.outside, trace.minCount));
    crossing = yield* findNextCrossing(trace, crossing);
    yield trace.tracedNodes.size / trace.spanQueue.size;
  } while (crossing.inside !== start.inside || crossing.outside !== start.outside);
  return oddlyCrossedSpans.size > 0 ? ring : null;
}

/**
 * Returns the rings around the area that at least `minCount` attackers threaten, each with that area on its
 * right. An island or a hole that contains no probe is omitted.
 */
export function* traceContours({ field, spans }: ProbedField, minCount: number): AnalysisJob<Point[][]> {
  const crossedSpans = spans.filter((span) => span.startCount >= minCount !== span.endCount >= minCount);
  const spanQueue = new Set(crossedSpans.map((span) => span.startNode));
  const trace: Trace = { field, minCount, spanQueue, tracedNodes: new Set() };
  const rings: Point[][] = [];

  for (const startNode of spanQueue) {
    for (let node = startNode; node < startNode + PROBE_STRIDE; node += 1) {
      if (trace.tracedNodes.has(node)) continue;
      const isNodeInside = (yield* evaluateNode(field, node)).length >= minCount;
      const isNextInside = (yield* evaluateNode(field, node + 1)).length >= minCount;
      if (isNodeInside === isNextInside) continue;
      const start = isNodeInside ? { inside: node, outside: node + 1 } : { inside: node + 1, outside: node };
      const ring = yield* traceRing(trace, start);
      if (ring) rings.push(ring);
    }
    yield 0;
  }
  return rings;
}
