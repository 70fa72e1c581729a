import { clampToBoard } from './boardArea';
import { getById, removeById, updateById } from './lookup';
import type { BoardDocument, Side, Unit, UnitProfile } from './types';
import { normalizeAngle, roundPoint, type Point } from '../geometry/point';

/** Returns only the profile fields of a unit or a template. */
export function toUnitProfile({
  name,
  type,
  baseRadiusIn,
  moveIn,
  ranges,
  effectAreas,
}: UnitProfile): UnitProfile {
  return { name, type, baseRadiusIn, moveIn, ranges, effectAreas };
}

export function updateUnit(document: BoardDocument, unitId: string, changes: Partial<Unit>): BoardDocument {
  return { ...document, units: updateById(document.units, unitId, changes) };
}

/** Moves the unit to `destination`, or to the nearest position that keeps its base on the board. */
export function moveUnit(document: BoardDocument, unitId: string, destination: Point): BoardDocument {
  const { baseRadiusIn } = getById(document.units, unitId);
  return updateUnit(document, unitId, roundPoint(clampToBoard(destination, baseRadiusIn, document.board)));
}

export function setUnitFacing(document: BoardDocument, unitId: string, facingDeg: number): BoardDocument {
  return updateUnit(document, unitId, { facingDeg: normalizeAngle(facingDeg) });
}

export function setUnitDestroyed(document: BoardDocument, unitId: string, destroyed: boolean): BoardDocument {
  return updateUnit(document, unitId, { destroyed });
}

/** A placed unit keeps its type. A grown base is moved back onto the board. */
export function setUnitProfile(
  document: BoardDocument,
  unitId: string,
  profile: UnitProfile,
  side: Side,
): BoardDocument {
  const unit = getById(document.units, unitId);
  return moveUnit(
    updateUnit(document, unitId, { ...toUnitProfile(profile), type: unit.type, side }),
    unitId,
    unit,
  );
}

/** Returns whether the unit is part of a recorded step, so that deleting it would change the history. */
export function isUnitRecorded({ snapshots }: BoardDocument, unitId: string): boolean {
  return (
    snapshots.some((snapshot) => snapshot.step > 0) &&
    snapshots.some((snapshot) => snapshot.units.some((state) => state.unitId === unitId))
  );
}

/** Removes the unit, its pilot and its recorded states. */
export function deleteUnit(document: BoardDocument, unitId: string): BoardDocument {
  return {
    ...document,
    units: removeById(document.units, unitId),
    pilots: document.pilots.filter((pilot) => pilot.unitId !== unitId),
    snapshots: document.snapshots.map((snapshot) => ({
      ...snapshot,
      units: snapshot.units.filter((state) => state.unitId !== unitId),
    })),
  };
}
