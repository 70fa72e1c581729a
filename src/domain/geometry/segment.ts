import { clamp, interpolatePoint, measureDistance, TOLERANCE_IN, type Point } from './point';

export interface Segment {
  start: Point;
  end: Point;
}

/** Returns the edges of the closed ring through `vertices`. Edge `i` starts at vertex `i`. */
export function getRingEdges(vertices: Point[]): Segment[] {
  return vertices.map((start, index) => ({ start, end: vertices[(index + 1) % vertices.length] }));
}

export function measureDistanceToSegment(point: Point, { start, end }: Segment): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return measureDistance(point, start);
  const fraction = ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
  return measureDistance(point, interpolatePoint(start, end, clamp(fraction, 0, 1)));
}

/** Returns the cross product whose sign tells on which side of `segment` the `point` lies. */
function getOrientation({ start, end }: Segment, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** Returns whether the end points of `segment` lie on opposite sides of `line`, beyond the tolerance. */
function straddlesLine(segment: Segment, line: Segment): boolean {
  const threshold = TOLERANCE_IN * TOLERANCE_IN;
  return getOrientation(line, segment.start) * getOrientation(line, segment.end) < -threshold;
}

/** Returns whether two closed segments cross or touch. */
export function doSegmentsIntersect(first: Segment, second: Segment): boolean {
  return (
    (straddlesLine(first, second) && straddlesLine(second, first)) ||
    measureDistanceToSegment(first.start, second) <= TOLERANCE_IN ||
    measureDistanceToSegment(first.end, second) <= TOLERANCE_IN ||
    measureDistanceToSegment(second.start, first) <= TOLERANCE_IN ||
    measureDistanceToSegment(second.end, first) <= TOLERANCE_IN
  );
}
