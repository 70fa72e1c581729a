import type { Limit } from './limits';
import { getById } from './lookup';
import { setShapeGeometry } from './shapeEdits';
import { getShapes } from './shapes';
import type { BoardDocument, BoardSize } from './types';
import { getBoundsSize } from '../geometry/bounds';
import { getOutline, getOutlineBounds, getPivot, type Geometry } from '../geometry/outline';
import { roundStored } from '../geometry/point';
import { getLocalBounds, MIN_SHAPE_SIZE_IN, resizeGeometry, translateGeometry } from '../geometry/transform';

/** A value of a shape that the inspector shows. `left` and `top` are measured to the rotated outline. */
export type MeasurementName =
  'left' | 'top' | 'width' | 'depth' | 'angle' | 'centerX' | 'centerY' | 'diameter';

/** A typed angle may be negative or a full turn; it is stored normalized. */
export const TYPED_ANGLE_LIMIT: Limit = { min: -360, max: 360 };

const SIZE_LIMIT: Limit = { min: MIN_SHAPE_SIZE_IN, max: 102 };

/** Rotating changes `left` and `top`, so they come last: no field alters one that was typed before it. */
export function getMeasurementNames(geometry: Geometry): MeasurementName[] {
  return geometry.shape === 'circle'
    ? ['centerX', 'centerY', 'diameter']
    : ['width', 'depth', 'angle', 'left', 'top'];
}

export function getMeasurement(geometry: Geometry, name: MeasurementName): number {
  const { minX, minY } = getOutlineBounds(getOutline(geometry));
  const { width, height } = getBoundsSize(getLocalBounds(geometry));
  const { x, y } = getPivot(geometry);
  const angle = geometry.rotationDeg;
  return roundStored(
    { left: minX, top: minY, width, depth: height, angle, centerX: x, centerY: y, diameter: width }[name],
  );
}

/** Positions are limited so that the shape still touches the board. */
export function getMeasurementLimit(geometry: Geometry, name: MeasurementName, board: BoardSize): Limit {
  const { width, height } = getBoundsSize(getOutlineBounds(getOutline(geometry)));
  const limits: Record<MeasurementName, Limit> = {
    left: { min: -roundStored(width), max: board.widthIn },
    top: { min: -roundStored(height), max: board.heightIn },
    centerX: { min: 0, max: board.widthIn },
    centerY: { min: 0, max: board.heightIn },
    width: SIZE_LIMIT,
    depth: SIZE_LIMIT,
    diameter: SIZE_LIMIT,
    angle: TYPED_ANGLE_LIMIT,
  };
  return limits[name];
}

/** Returns `resized` moved so that its left and top measurements equal those of `original`. */
function alignTopLeft(resized: Geometry, original: Geometry): Geometry {
  const from = getOutlineBounds(getOutline(resized));
  const to = getOutlineBounds(getOutline(original));
  return translateGeometry(resized, { x: to.minX - from.minX, y: to.minY - from.minY });
}

function setMeasurement(geometry: Geometry, name: MeasurementName, value: number): Geometry {
  const size = getBoundsSize(getLocalBounds(geometry));
  const change = value - getMeasurement(geometry, name);
  switch (name) {
    case 'left':
    case 'centerX':
      return translateGeometry(geometry, { x: change, y: 0 });
    case 'top':
    case 'centerY':
      return translateGeometry(geometry, { x: 0, y: change });
    case 'width':
      return alignTopLeft(resizeGeometry(geometry, { ...size, width: value }), geometry);
    case 'depth':
      return alignTopLeft(resizeGeometry(geometry, { ...size, height: value }), geometry);
    case 'diameter':
      return resizeGeometry(geometry, { width: value, height: value });
    case 'angle':
      return { ...geometry, rotationDeg: value };
  }
}

export function setShapeMeasurement(
  document: BoardDocument,
  shapeId: string,
  name: MeasurementName,
  value: number,
): BoardDocument {
  const { geometry } = getById(getShapes(document), shapeId);
  return setShapeGeometry(document, shapeId, setMeasurement(geometry, name, value));
}
