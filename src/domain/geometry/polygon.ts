import { TOLERANCE_IN, type Point } from './point';
import { doSegmentsIntersect, getRingEdges, measureDistanceToSegment, type Segment } from './segment';

/** Returns whether `second`, which starts where `first` ends, runs back along it. */
function doEdgesOverlap(first: Segment, second: Segment): boolean {
  return (
    measureDistanceToSegment(second.end, first) <= TOLERANCE_IN ||
    measureDistanceToSegment(first.start, second) <= TOLERANCE_IN
  );
}

/** Returns whether the ring through `vertices` crosses or touches itself. */
export function isSelfIntersecting(vertices: Point[]): boolean {
  const edges = getRingEdges(vertices);
  return edges.some((edge, index) => {
    const nextEdge = edges[(index + 1) % edges.length];
    const laterNonAdjacentEdges = edges.slice(index + 2, index === 0 ? -1 : undefined);
    return (
      doEdgesOverlap(edge, nextEdge) ||
      laterNonAdjacentEdges.some((other) => doSegmentsIntersect(edge, other))
    );
  });
}
