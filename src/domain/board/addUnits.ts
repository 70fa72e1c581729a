import { LIMITS } from './limits';
import { findPilot, getById } from './lookup';
import { findFreePosition, getDefaultFacing } from './placement';
import { createUniqueName } from './text';
import type {
  BoardDocument,
  BoardPosition,
  EditContext,
  Pilot,
  Side,
  Unit,
  UnitProfile,
  UnitTemplate,
} from './types';
import { toUnitProfile } from './unitEdits';
import type { Point } from '../geometry/point';

interface NewUnit {
  profile: UnitProfile;
  templateId: string | null;
  side: Side;
  pilot?: Pilot;
  /** Places the unit next to this point and not in its side's zone. */
  nearPoint?: Point;
}

export function canAddUnits(position: BoardPosition, unitCount: number): boolean {
  return position.units.length + unitCount <= LIMITS.unitCount.max;
}

function addUnit(document: BoardDocument, newUnit: NewUnit, context: EditContext): BoardDocument {
  if (!canAddUnits(document, 1)) return document;
  const { profile, templateId, side, nearPoint } = newUnit;
  const unitId = context.createId();
  const pilot = newUnit.pilot && { ...newUnit.pilot, id: context.createId(), unitId };
  const sideNames = document.units.filter((unit) => unit.side === side).map((unit) => unit.name);
  const unit: Unit = {
    id: unitId,
    templateId,
    ...toUnitProfile(profile),
    name: createUniqueName(profile.name, sideNames),
    side,
    ...findFreePosition(document, side, profile.baseRadiusIn, nearPoint),
    facingDeg: getDefaultFacing(document, side),
    pilotId: pilot?.id ?? null,
    destroyed: false,
  };
  return {
    ...document,
    units: [...document.units, unit],
    pilots: pilot ? [...document.pilots, pilot] : document.pilots,
  };
}

export function addUnitFromTemplate(
  document: BoardDocument,
  template: UnitTemplate,
  placement: Pick<NewUnit, 'side' | 'nearPoint'>,
  context: EditContext,
): BoardDocument {
  return addUnit(document, { profile: template, templateId: template.id, ...placement }, context);
}

function describeCopy(source: BoardPosition, unit: Unit): NewUnit {
  return { profile: unit, templateId: unit.templateId, side: unit.side, pilot: findPilot(source, unit) };
}

export function duplicateUnit(document: BoardDocument, unitId: string, context: EditContext): BoardDocument {
  return addUnit(document, describeCopy(document, getById(document.units, unitId)), context);
}

export function getSideUnits(position: BoardPosition, side: Side): Unit[] {
  return position.units.filter((unit) => unit.side === side);
}

/** Adds every unit and pilot of `sides.from` in `source` to `sides.to`, or none when they do not all fit. */
export function copySide(
  document: BoardDocument,
  source: BoardPosition,
  sides: { from: Side; to: Side },
  context: EditContext,
): BoardDocument {
  const units = getSideUnits(source, sides.from);
  if (!canAddUnits(document, units.length)) return document;
  return units.reduce(
    (result, unit) => addUnit(result, { ...describeCopy(source, unit), side: sides.to }, context),
    document,
  );
}
