import type { Unit } from '../board/types';
import { measureDistance, TOLERANCE_IN } from '../geometry/point';

/** Returns whether the base of `unit` overlaps another. Bases that only touch, and destroyed units, do not. */
export function isOverlapping(unit: Unit, units: Unit[]): boolean {
  if (unit.destroyed) return false;
  return units.some(
    (other) =>
      other.id !== unit.id &&
      !other.destroyed &&
      measureDistance(unit, other) < unit.baseRadiusIn + other.baseRadiusIn - TOLERANCE_IN,
  );
}
