import { getBoundsCenter, getBoundsCorners, getCircleBounds, getPointBounds, type Bounds } from './bounds';
import { measureDistance, rotatePoint, type Point } from './point';
import { measureDistanceToRing } from './segment';

export type ShapeKind = 'rect' | 'circle' | 'polygon';

/**
 * A shape as documents store it. `points` holds two opposite corners of a rect, the centre and a rim
 * point of a circle, or the vertices of a polygon, all before `rotationDeg` is applied.
 */
export interface Geometry {
  shape: ShapeKind;
  points: Point[];
  rotationDeg: number;
}

/** A shape in board coordinates. Drawing, hit testing and line of sight all use it. */
export type Outline =
  { kind: 'circle'; center: Point; radiusIn: number } | { kind: 'polygon'; vertices: Point[] };

/** Returns the point that `geometry.rotationDeg` rotates about. */
export function getPivot(geometry: Geometry): Point {
  return geometry.shape === 'circle' ? geometry.points[0] : getBoundsCenter(getPointBounds(geometry.points));
}

export function getOutline(geometry: Geometry): Outline {
  const { shape, points, rotationDeg } = geometry;
  if (shape === 'circle') {
    return { kind: 'circle', center: points[0], radiusIn: measureDistance(points[0], points[1]) };
  }
  const pivot = getPivot(geometry);
  const vertices = shape === 'rect' ? getBoundsCorners(getPointBounds(points)) : points;
  return { kind: 'polygon', vertices: vertices.map((vertex) => rotatePoint(vertex, pivot, rotationDeg)) };
}

export function getOutlineBounds(outline: Outline): Bounds {
  return outline.kind === 'circle'
    ? getCircleBounds(outline.center, outline.radiusIn)
    : getPointBounds(outline.vertices);
}

/** Even-odd test. The result is unspecified for a `point` on an edge. */
export function isPointInPolygon(point: Point, vertices: Point[]): boolean {
  let isInside = false;
  let previous = vertices[vertices.length - 1];
  for (const vertex of vertices) {
    if (vertex.y > point.y !== previous.y > point.y) {
      const crossingX = vertex.x + ((point.y - vertex.y) * (previous.x - vertex.x)) / (previous.y - vertex.y);
      if (point.x < crossingX) isInside = !isInside;
    }
    previous = vertex;
  }
  return isInside;
}

/** Returns the distance from `point` to the area inside `outline`, which is 0 for a point in that area. */
export function measureDistanceToOutline(point: Point, outline: Outline): number {
  if (outline.kind === 'circle')
    return Math.max(0, measureDistance(point, outline.center) - outline.radiusIn);
  if (isPointInPolygon(point, outline.vertices)) return 0;
  return measureDistanceToRing(point, outline.vertices);
}

/** Returns the radius of the largest circle about `point` inside `outline`, which is 0 for a point outside. */
export function measureDepthInOutline(point: Point, outline: Outline): number {
  if (outline.kind === 'circle')
    return Math.max(0, outline.radiusIn - measureDistance(point, outline.center));
  if (!isPointInPolygon(point, outline.vertices)) return 0;
  return measureDistanceToRing(point, outline.vertices);
}
