import { getBoundsCorners, getBoundsSize } from './bounds';
import { getOutline, getPivot, type Geometry } from './outline';
import { interpolatePoint, measureBearing, measureDistance, offsetByBearing, type Point } from './point';
import { getRingEdges } from './segment';
import { snapAngle } from './snapping';
import { createCircle, getLocalBounds, MIN_SHAPE_SIZE_IN, replacePoints, toLocalPoint } from './transform';

/** A draggable point of a selected shape. `index` is the corner, vertex or edge that it belongs to. */
export interface ShapeHandle {
  kind: 'corner' | 'radius' | 'vertex' | 'midpoint' | 'rotation';
  index: number;
  point: Point;
}

/** The rotation handle points down from an unrotated shape. */
const ROTATION_HANDLE_BEARING_DEG = 180;

/** `spacingIn` is the rotation handle's distance from the shape, and the least edge length that has a midpoint handle. */
export function getShapeHandles(geometry: Geometry, spacingIn: number): ShapeHandle[] {
  const outline = getOutline(geometry);
  if (outline.kind === 'circle') {
    return [{ kind: 'radius', index: 0, point: offsetByBearing(outline.center, 90, outline.radiusIn) }];
  }

  const { height } = getBoundsSize(getLocalBounds(geometry));
  const bearingDeg = geometry.rotationDeg + ROTATION_HANDLE_BEARING_DEG;
  const handles: ShapeHandle[] = [
    {
      kind: 'rotation',
      index: 0,
      point: offsetByBearing(getPivot(geometry), bearingDeg, height / 2 + spacingIn),
    },
  ];
  getRingEdges(outline.vertices).forEach(({ start, end }, index) => {
    handles.push({ kind: geometry.shape === 'rect' ? 'corner' : 'vertex', index, point: start });
    if (geometry.shape === 'polygon' && measureDistance(start, end) >= spacingIn) {
      handles.push({ kind: 'midpoint', index, point: interpolatePoint(start, end, 0.5) });
    }
  });
  return handles;
}

/** Returns the handle nearest to `point` within `radiusIn`, unless the shape's centre is nearer still. */
export function findHandleAt(
  geometry: Geometry,
  handles: ShapeHandle[],
  point: Point,
  radiusIn: number,
): ShapeHandle | undefined {
  const maxDistanceIn = Math.min(radiusIn, measureDistance(point, getPivot(geometry)));
  return handles
    .filter((handle) => measureDistance(handle.point, point) <= maxDistanceIn)
    .sort((first, second) => measureDistance(first.point, point) - measureDistance(second.point, point))[0];
}

function enforceMinimumSize(value: number, fixedValue: number, startValue: number): number {
  if (Math.abs(value - fixedValue) >= MIN_SHAPE_SIZE_IN) return value;
  return fixedValue + (startValue < fixedValue ? -MIN_SHAPE_SIZE_IN : MIN_SHAPE_SIZE_IN);
}

function moveCorner(geometry: Geometry, cornerIndex: number, target: Point): Geometry {
  const corners = getBoundsCorners(getLocalBounds(geometry));
  const start = corners[cornerIndex];
  const opposite = corners[(cornerIndex + 2) % 4];
  const { x, y } = toLocalPoint(geometry, target);
  const corner = {
    x: enforceMinimumSize(x, opposite.x, start.x),
    y: enforceMinimumSize(y, opposite.y, start.y),
  };
  return replacePoints(geometry, [opposite, corner]);
}

/** Replaces `deleteCount` vertices from `index` with `boardPoints`. */
function spliceVertices(
  geometry: Geometry,
  index: number,
  deleteCount: number,
  boardPoints: Point[],
): Geometry {
  const points = [...geometry.points];
  points.splice(index, deleteCount, ...boardPoints.map((point) => toLocalPoint(geometry, point)));
  return replacePoints(geometry, points);
}

export function removeVertex(geometry: Geometry, vertexIndex: number): Geometry {
  return spliceVertices(geometry, vertexIndex, 1, []);
}

/** Returns `geometry` with `handle` moved to `target`. Moving a midpoint inserts a vertex. */
export function moveHandle(
  geometry: Geometry,
  handle: ShapeHandle,
  target: Point,
  snapStepIn: number,
): Geometry {
  const pivot = getPivot(geometry);
  switch (handle.kind) {
    case 'corner':
      return moveCorner(geometry, handle.index, target);
    case 'radius':
      return createCircle(pivot.x, pivot.y, Math.max(MIN_SHAPE_SIZE_IN, measureDistance(pivot, target)));
    case 'vertex':
      return spliceVertices(geometry, handle.index, 1, [target]);
    case 'midpoint':
      return spliceVertices(geometry, handle.index + 1, 0, [target]);
    case 'rotation': {
      const rotationDeg = snapAngle(measureBearing(pivot, target) - ROTATION_HANDLE_BEARING_DEG, snapStepIn);
      return { ...geometry, rotationDeg };
    }
  }
}
