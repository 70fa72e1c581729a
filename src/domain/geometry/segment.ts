import { TOLERANCE_IN, type Point } from './point';

export interface Segment {
  start: Point;
  end: Point;
}

/** Segments whose directions have a smaller cross product are parallel to within rounding error. */
const PARALLEL_DETERMINANT = 1e-9;

/** Returns the edges of the closed ring through `vertices`. Edge `i` starts at vertex `i`. */
export function getRingEdges(vertices: Point[]): Segment[] {
  return vertices.map((start, index) => ({ start, end: vertices[(index + 1) % vertices.length] }));
}

export function measureDistanceToSegment(point: Point, { start, end }: Segment): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  let offsetX = point.x - start.x;
  let offsetY = point.y - start.y;
  const projection = offsetX * deltaX + offsetY * deltaY;
  if (projection > 0) {
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const fraction = projection < squaredLength ? projection / squaredLength : 1;
    offsetX -= deltaX * fraction;
    offsetY -= deltaY * fraction;
  }
  return Math.sqrt(offsetX * offsetX + offsetY * offsetY);
}

/** Returns the distance from `point` to the nearest edge of the closed ring through `vertices`. */
export function measureDistanceToRing(point: Point, vertices: Point[]): number {
  let minDistance = Infinity;
  let start = vertices[vertices.length - 1];
  for (let index = 0; index < vertices.length; index += 1) {
    const end = vertices[index];
    const distance = measureDistanceToSegment(point, { start, end });
    if (distance < minDistance) minDistance = distance;
    start = end;
  }
  return minDistance;
}

/**
 * Returns whether the segment from (`startX`, `startY`) to (`endX`, `endY`) crosses `other`. The result is
 * unspecified when they only touch.
 */
export function doesCrossSegment(
  startX: number,
  startY: number,
  endX: number,
  endY: number,
  other: Segment,
): boolean {
  const { x: otherX, y: otherY } = other.start;
  const otherDeltaX = other.end.x - otherX;
  const otherDeltaY = other.end.y - otherY;
  const deltaX = endX - startX;
  const deltaY = endY - startY;
  const determinant = deltaX * otherDeltaY - deltaY * otherDeltaX;
  const offsetX = otherX - startX;
  const offsetY = otherY - startY;
  const fraction = (offsetX * otherDeltaY - offsetY * otherDeltaX) / determinant;
  const otherFraction = (offsetX * deltaY - offsetY * deltaX) / determinant;
  const isParallel = determinant < PARALLEL_DETERMINANT && determinant > -PARALLEL_DETERMINANT;
  return !isParallel && fraction > 0 && fraction < 1 && otherFraction > 0 && otherFraction < 1;
}

/** Returns whether two closed segments cross or touch. */
export function doSegmentsIntersect(first: Segment, second: Segment): boolean {
  return (
    doesCrossSegment(first.start.x, first.start.y, first.end.x, first.end.y, second) ||
    measureDistanceToSegment(first.start, second) <= TOLERANCE_IN ||
    measureDistanceToSegment(first.end, second) <= TOLERANCE_IN ||
    measureDistanceToSegment(second.start, first) <= TOLERANCE_IN ||
    measureDistanceToSegment(second.end, first) <= TOLERANCE_IN
  );
}
