import type { AnalysisJob } from './job';
import { canEndMoveAt, getBaseOnBoard, type MoveArea } from './moveArea';
import type { Base, RangeBand } from '../board/types';
import type { Outline } from '../geometry/outline';
import {
  clamp,
  interpolatePoint,
  measureBearing,
  measureDistance,
  offsetByBearing,
  type Point,
} from '../geometry/point';
import { getRingEdges, type Segment } from '../geometry/segment';

/** The preferred number of samples on the circle of the full move. */
const LIMIT_SAMPLE_COUNT = 28;
const SAMPLES_PER_BAND_WIDTH = 6;
const MAX_INTERIOR_SAMPLE_COUNT = 1000;
const MIN_SPACING_IN = 0.4;
const MAX_SPACING_IN = 3;
/** A sample is skipped when another lies within this fraction of the spacing. */
const MIN_GAP_FRACTION = 0.6;
/** A segment that starts on a blocker is blocked, so samples keep this gap to terrain. */
const TERRAIN_GAP_IN = 0.02;
const CORNER_BISECTION_COUNT = 4;

/** Samples are closer together for a short move, a small base and a narrow band with a minimum range. */
function getSampleSpacing({ unit, board }: MoveArea, minRangeBands: RangeBand[]): number {
  const preferredSpacingIn = Math.min(
    (2 * Math.PI * unit.moveIn) / LIMIT_SAMPLE_COUNT,
    2 * unit.baseRadiusIn,
    ...minRangeBands.map(({ minIn, maxIn }) => (maxIn - minIn) / SAMPLES_PER_BAND_WIDTH),
  );
  const squareInches = Math.min(Math.PI * unit.moveIn ** 2, board.widthIn * board.heightIn);
  const minSpacingIn = Math.max(MIN_SPACING_IN, Math.sqrt(squareInches / MAX_INTERIOR_SAMPLE_COUNT));
  return clamp(preferredSpacingIn, minSpacingIn, MAX_SPACING_IN);
}

function sampleCircle(center: Point, radiusIn: number, spacingIn: number): Point[] {
  const count = Math.max(8, Math.round((2 * Math.PI * radiusIn) / spacingIn));
  return Array.from({ length: count }, (_, index) =>
    offsetByBearing(center, (360 * index) / count, radiusIn),
  );
}

/** Returns points at `offsetIn` from `edge`: around its start and along both of its sides. */
function sampleAroundEdge({ start, end }: Segment, offsetIn: number, spacingIn: number): Point[] {
  const points = sampleCircle(start, offsetIn, spacingIn / 2);
  const normalDeg = measureBearing(start, end) + 90;
  const stepCount = Math.ceil(measureDistance(start, end) / spacingIn) + 1;
  for (let step = 0; step <= stepCount; step += 1) {
    const point = interpolatePoint(start, end, step / stepCount);
    points.push(offsetByBearing(point, normalDeg, offsetIn), offsetByBearing(point, normalDeg, -offsetIn));
  }
  return points;
}

function* sampleAroundOutline(outline: Outline, offsetIn: number, spacingIn: number): Generator<Point> {
  if (outline.kind === 'circle') yield* sampleCircle(outline.center, outline.radiusIn + offsetIn, spacingIn);
  else for (const edge of getRingEdges(outline.vertices)) yield* sampleAroundEdge(edge, offsetIn, spacingIn);
}

/** Returns the last allowed end on the way from `allowed` to `refused`. */
function findLastAllowedEnd(area: MoveArea, allowed: Base, refused: Base): Base {
  for (let step = 0; step < CORNER_BISECTION_COUNT; step += 1) {
    const middle = getBaseOnBoard(area, interpolatePoint(allowed, refused, 0.5));
    if (canEndMoveAt(area, middle)) allowed = middle;
    else refused = middle;
  }
  return allowed;
}

/** Returns the allowed ends on the circle of the full move, with those where that circle meets terrain. */
function* sampleMoveLimit(area: MoveArea, spacingIn: number): AnalysisJob<Base[]> {
  const bases = sampleCircle(area.unit, area.unit.moveIn, spacingIn).map((point) =>
    getBaseOnBoard(area, point),
  );
  const samples: Base[] = [];
  let previous = bases[bases.length - 1];
  let wasAllowed = canEndMoveAt(area, previous);
  for (const base of bases) {
    const isAllowed = canEndMoveAt(area, base);
    if (wasAllowed && !isAllowed) samples.push(findLastAllowedEnd(area, previous, base));
    if (isAllowed && !wasAllowed) samples.push(findLastAllowedEnd(area, base, previous));
    if (isAllowed) samples.push(base);
    previous = base;
    wasAllowed = isAllowed;
    yield 0;
  }
  return samples;
}

/** Appends to `samples` each of `points` that is an allowed end and not too close to another sample. */
function* addSamples(
  samples: Base[],
  area: MoveArea,
  points: Iterable<Point>,
  spacingIn: number,
): AnalysisJob<void> {
  const minGapIn = spacingIn * MIN_GAP_FRACTION;
  for (const point of points) {
    yield 0;
    if (measureDistance(area.unit, point) > area.unit.moveIn) continue;
    const base = getBaseOnBoard(area, point);
    const hasNeighbor = samples.findLast((sample) => measureDistance(sample, base) < minGapIn) !== undefined;
    if (!hasNeighbor && canEndMoveAt(area, base)) samples.push(base);
  }
}

/**
 * Returns allowed ends of the move. Moving toward a target rarely loses sight of it, so the best ends lie on
 * the boundary of the area: at the limit of the move and along terrain. A minimum range needs the interior too.
 */
export function* sampleMoveEnds(area: MoveArea): AnalysisJob<Base[]> {
  const { unit, blockers } = area;
  const minRangeBands = unit.ranges.filter((band) => band.minIn > 0);
  const spacingIn = getSampleSpacing(area, minRangeBands);
  const samples = yield* sampleMoveLimit(area, spacingIn);

  for (const { outline } of blockers) {
    const points = sampleAroundOutline(outline, unit.baseRadiusIn + TERRAIN_GAP_IN, spacingIn);
    yield* addSamples(samples, area, points, spacingIn);
  }
  if (minRangeBands.length === 0) return samples;

  for (let radiusIn = unit.moveIn - spacingIn; radiusIn > 0; radiusIn -= spacingIn) {
    yield* addSamples(samples, area, sampleCircle(unit, radiusIn, spacingIn), spacingIn);
  }
  return samples;
}
