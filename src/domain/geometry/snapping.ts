import type { Bounds, Size } from './bounds';
import { clamp, normalizeAngle, type Point } from './point';

const SNAP_ANGLE_DEG = 15;

/** Where the centre of a dragged object may land. */
export interface PlacementConstraint {
  /** The object's size. Its edges snap, not its centre. */
  size: Size;
  range: Bounds;
  /** Grid size in inches, or 0 for no snapping. */
  snapStepIn: number;
}

/** Returns `center` shifted so that the nearer of the two edges at ±`length`/2 lies on a grid line. */
function snapEdges(center: number, length: number, stepIn: number): number {
  'worklet';
  if (stepIn === 0) return center;
  const lowEdge = center - length / 2;
  const highEdge = center + length / 2;
  const lowShift = Math.round(lowEdge / stepIn) * stepIn - lowEdge;
  const highShift = Math.round(highEdge / stepIn) * stepIn - highEdge;
  return center + (Math.abs(lowShift) <= Math.abs(highShift) ? lowShift : highShift);
}

export function constrainPoint(point: Point, { size, range, snapStepIn }: PlacementConstraint): Point {
  'worklet';
  return {
    x: clamp(snapEdges(point.x, size.width, snapStepIn), range.minX, range.maxX),
    y: clamp(snapEdges(point.y, size.height, snapStepIn), range.minY, range.maxY),
  };
}

/** Returns the constraint for a single point, such as a handle or a vertex. */
export function createPointConstraint(range: Bounds, snapStepIn: number): PlacementConstraint {
  return { size: { width: 0, height: 0 }, range, snapStepIn };
}

export const UNCONSTRAINED = createPointConstraint(
  { minX: -Infinity, minY: -Infinity, maxX: Infinity, maxY: Infinity },
  0,
);

/** Rounds `angleDeg` to 15° while snapping is on, and to 1° otherwise. */
export function snapAngle(angleDeg: number, snapStepIn: number): number {
  const stepDeg = snapStepIn === 0 ? 1 : SNAP_ANGLE_DEG;
  return normalizeAngle(Math.round(angleDeg / stepDeg) * stepDeg);
}
