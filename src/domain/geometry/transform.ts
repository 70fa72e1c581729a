import { getBoundsSize, getPointBounds, type Bounds, type Size } from './bounds';
import { getOutline, getOutlineBounds, getPivot, type Geometry } from './outline';
import { addPoints, normalizeAngle, rotatePoint, roundPoint, subtractPoints, type Point } from './point';

export const MIN_SHAPE_SIZE_IN = 0.1;

export function createRect(
  left: number,
  top: number,
  width: number,
  depth: number,
  rotationDeg = 0,
): Geometry {
  const topLeft = { x: left, y: top };
  return { shape: 'rect', points: [topLeft, { x: left + width, y: top + depth }], rotationDeg };
}

export function createCircle(x: number, y: number, radiusIn: number): Geometry {
  const center = { x, y };
  return { shape: 'circle', points: [center, { x: x + radiusIn, y }], rotationDeg: 0 };
}

export function createPolygon(points: Point[]): Geometry {
  return { shape: 'polygon', points, rotationDeg: 0 };
}

/** Returns the bounding box of `geometry` before rotation. */
export function getLocalBounds(geometry: Geometry): Bounds {
  return geometry.shape === 'circle'
    ? getOutlineBounds(getOutline(geometry))
    : getPointBounds(geometry.points);
}

/** Returns `geometry` in stored form: 3 decimals, an angle in [0, 360), and a rect's top-left corner first. */
export function roundGeometry({ shape, points, rotationDeg }: Geometry): Geometry {
  const { minX, minY, maxX, maxY } = getPointBounds(points);
  const orderedPoints = shape === 'rect' ? createRect(minX, minY, maxX - minX, maxY - minY).points : points;
  return { shape, points: orderedPoints.map(roundPoint), rotationDeg: normalizeAngle(rotationDeg) };
}

export function translateGeometry(geometry: Geometry, offset: Point): Geometry {
  return { ...geometry, points: geometry.points.map((point) => addPoints(point, offset)) };
}

/** Scales `geometry` about its pivot to an unrotated `size`. A circle takes `size.width` as its diameter. */
export function resizeGeometry(geometry: Geometry, { width, height }: Size): Geometry {
  const pivot = getPivot(geometry);
  if (geometry.shape === 'circle') return createCircle(pivot.x, pivot.y, width / 2);
  if (geometry.shape === 'rect') {
    return createRect(pivot.x - width / 2, pivot.y - height / 2, width, height, geometry.rotationDeg);
  }
  const oldSize = getBoundsSize(getLocalBounds(geometry));
  const points = geometry.points.map(({ x, y }) => ({
    x: pivot.x + ((x - pivot.x) * width) / oldSize.width,
    y: pivot.y + ((y - pivot.y) * height) / oldSize.height,
  }));
  return { ...geometry, points };
}

/** Converts `boardPoint` to the unrotated coordinates of `geometry.points`. */
export function toLocalPoint(geometry: Geometry, boardPoint: Point): Point {
  return rotatePoint(boardPoint, getPivot(geometry), -geometry.rotationDeg);
}

/** Sets new unrotated `points`. They move the pivot, so the result is shifted to keep unchanged points still. */
export function replacePoints(geometry: Geometry, points: Point[]): Geometry {
  const replaced = { ...geometry, points };
  const newPivot = getPivot(replaced);
  const newPivotOnBoard = rotatePoint(newPivot, getPivot(geometry), geometry.rotationDeg);
  return translateGeometry(replaced, subtractPoints(newPivotOnBoard, newPivot));
}
