import { clearWaypoints, getLastUnitStates, type UnitStates } from './unitStates';
import { LIMITS } from '../board/limits';
import { getById } from '../board/lookup';
import type { BoardDocument, Unit } from '../board/types';
import { moveUnit, updateUnit } from '../board/unitEdits';
import { measurePathLength } from '../geometry/path';
import { isSamePoint, TOLERANCE_IN, toPoint, type Point } from '../geometry/point';

/** A unit's movement in one step. `path` runs from the step's start through the waypoints to the unit. */
export interface UnitMove {
  unit: Unit;
  path: Point[];
  distanceIn: number;
}

/** Returns the moves of `units` since `previousStates`. A unit without a previous state is being placed. */
export function getMoves(units: Unit[], previousStates: UnitStates): UnitMove[] {
  return units.flatMap((unit) => {
    const start = previousStates.get(unit.id);
    if (!start) return [];
    const path = [toPoint(start), ...(unit.waypoints ?? []), toPoint(unit)];
    const distanceIn = measurePathLength(path);
    return distanceIn > TOLERANCE_IN ? [{ unit, path, distanceIn }] : [];
  });
}

export function getOpenMoves(document: BoardDocument): UnitMove[] {
  return getMoves(document.units, getLastUnitStates(document.snapshots));
}

/** Returns the fixed part of the open move of `unit` (start and waypoints), or null while it is being placed. */
export function getPinnedPath(document: BoardDocument, unit: Unit): Point[] | null {
  const start = document.snapshots.length === 0 ? unit : getLastUnitStates(document.snapshots).get(unit.id);
  return start ? [toPoint(start), ...(unit.waypoints ?? [])] : null;
}

export function exceedsMove(distanceIn: number, unit: Unit): boolean {
  return distanceIn > unit.moveIn + TOLERANCE_IN;
}

export function isAtWaypointLimit(unit: Unit): boolean {
  return (unit.waypoints?.length ?? 0) >= LIMITS.waypointCount.max;
}

/** Adds the current position of the unit to its waypoints, unless it is already the last pinned point. */
export function pinWaypoint(document: BoardDocument, unitId: string): BoardDocument {
  const unit = getById(document.units, unitId);
  const lastPinnedPoint = getPinnedPath(document, unit)?.at(-1);
  if (!lastPinnedPoint || isSamePoint(lastPinnedPoint, unit) || isAtWaypointLimit(unit)) return document;
  return updateUnit(document, unitId, { waypoints: [...(unit.waypoints ?? []), toPoint(unit)] });
}

/** Restores the position and facing that the unit had at the start of the step. */
export function resetMove(document: BoardDocument, unitId: string): BoardDocument {
  const start = getLastUnitStates(document.snapshots).get(unitId);
  if (!start) return document;
  const unit = { ...clearWaypoints(getById(document.units, unitId)), facingDeg: start.facingDeg };
  return moveUnit(updateUnit(document, unitId, unit), unitId, start);
}
