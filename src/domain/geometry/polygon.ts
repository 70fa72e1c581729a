import { measureBearing, normalizeAngle, TOLERANCE_IN, type Point } from './point';
import { doSegmentsIntersect, getRingEdges, measureDistanceToSegment, type Segment } from './segment';

const MIN_CORNER_ANGLE_DEG = 25;

/** Returns the `vertices` at which the outline turns sharply, leaving out those that only trace a curve. */
export function listCorners(vertices: Point[]): Point[] {
  const bearings = getRingEdges(vertices).map(({ start, end }) => measureBearing(start, end));
  return vertices.filter((_, index) => {
    const angleDeg = normalizeAngle(bearings[index] - bearings[(index || bearings.length) - 1]);
    return Math.min(angleDeg, 360 - angleDeg) >= MIN_CORNER_ANGLE_DEG;
  });
}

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
