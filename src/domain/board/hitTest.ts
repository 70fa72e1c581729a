import { getZoneSide, type BoardShape } from './shapes';
import type { Unit } from './types';
import { getBoundsSize } from '../geometry/bounds';
import { getOutline, measureDistanceToOutline } from '../geometry/outline';
import { measureDistance, type Point } from '../geometry/point';
import { getLocalBounds } from '../geometry/transform';

/**
 * Returns the unit nearest to `point` among those whose base, grown to at least `minRadiusIn`, contains it.
 * Of equally near units, the one with `preferredId` wins.
 */
export function findUnitAt(
  units: Unit[],
  point: Point,
  minRadiusIn: number,
  preferredId: string | null,
): Unit | undefined {
  return units
    .filter((unit) => measureDistance(unit, point) <= Math.max(unit.baseRadiusIn, minRadiusIn))
    .sort(
      (first, second) =>
        measureDistance(first, point) - measureDistance(second, point) ||
        Number(second.id === preferredId) - Number(first.id === preferredId),
    )[0];
}

/**
 * Returns the shapes at `point`, each grown to a thickness of at least twice `minRadiusIn`. Zones come
 * last; otherwise nearer shapes come first, then smaller ones.
 */
function findShapesAt(shapes: BoardShape[], point: Point, minRadiusIn: number): BoardShape[] {
  return shapes
    .map((shape) => {
      const { width, height } = getBoundsSize(getLocalBounds(shape.geometry));
      return {
        shape,
        layerOrder: getZoneSide(shape.role) ? 1 : 0,
        distanceIn: measureDistanceToOutline(point, getOutline(shape.geometry)),
        marginIn: Math.max(0, minRadiusIn - Math.min(width, height) / 2),
        area: width * height,
      };
    })
    .filter((hit) => hit.distanceIn <= hit.marginIn)
    .sort(
      (first, second) =>
        first.layerOrder - second.layerOrder ||
        first.distanceIn - second.distanceIn ||
        first.area - second.area,
    )
    .map((hit) => hit.shape);
}

/** Returns the shape at `point` that follows the one with `selectedId`, so repeated taps cycle through a stack. */
export function findNextShapeAt(
  shapes: BoardShape[],
  point: Point,
  minRadiusIn: number,
  selectedId: string | null,
): BoardShape | undefined {
  const stack = findShapesAt(shapes, point, minRadiusIn);
  return stack[stack.findIndex((shape) => shape.id === selectedId) + 1] ?? stack[0];
}

/** Returns the shape that a drag from `point` moves. A zone moves only while selected, so a pan can cross it. */
export function findDraggableShapeAt(
  shapes: BoardShape[],
  point: Point,
  minRadiusIn: number,
  selectedId: string | null,
): BoardShape | undefined {
  const stack = findShapesAt(shapes, point, minRadiusIn);
  return stack.find((shape) => shape.id === selectedId) ?? stack.find((shape) => !getZoneSide(shape.role));
}
