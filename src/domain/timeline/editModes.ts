import isDeepEqual from 'fast-deep-equal';

import { ensureDeployment } from './recordStep';
import { hasRecordedStep, isGameOver } from './turnStep';
import { captureUnitState, clearWaypoints } from './unitStates';
import { clampToBoard } from '../board/boardArea';
import { findById, findPilot } from '../board/lookup';
import type { BoardDocument, DocumentEdit, Unit, UnitState } from '../board/types';
import { isSamePoint, roundPoint, toPoint } from '../geometry/point';

/** Returns whether the edit of `before` moved `unit`. A grown base that is pushed off an edge does not count. */
function isRepositioned(unit: Unit, before: BoardDocument): boolean {
  const unitBefore = findById(before.units, unit.id);
  return unitBefore?.baseRadiusIn === unit.baseRadiusIn && !isSamePoint(unitBefore, unit);
}

/**
 * Returns the deployment state of `unit` with the values that differ between `before` and `after`, or
 * undefined for a unit that Play Mode added.
 */
function getDeployedState(unit: Unit, before: BoardDocument, after: BoardDocument): UnitState | undefined {
  const unitBefore = findById(before.units, unit.id);
  if (!unitBefore) return captureUnitState(after, unit);
  let state = after.snapshots[0].units.find(({ unitId }) => unitId === unit.id);
  if (!state) return undefined;

  if (isRepositioned(unit, before)) state = { ...state, ...toPoint(unit) };
  if (unit.baseRadiusIn !== unitBefore.baseRadiusIn) {
    state = { ...state, ...roundPoint(clampToBoard(state, unit.baseRadiusIn, after.board)) };
  }
  if (unit.facingDeg !== unitBefore.facingDeg) state = { ...state, facingDeg: unit.facingDeg };
  if (unit.destroyed !== unitBefore.destroyed) state = { ...state, destroyed: unit.destroyed };

  // Pilot edits remap recorded indexes themselves; a saved pilot without one starts at its first step.
  const pilot = findPilot(after, unit);
  const isPilotSaved = pilot !== undefined && pilot !== findPilot(before, unitBefore);
  return isPilotSaved ? { ...state, dialIndex: state.dialIndex ?? 0 } : state;
}

/**
 * Applies the change from `before` to `after` to the deployment, leaving out unrecorded Play Mode moves.
 * A repositioned unit starts its move anew.
 */
function updateDeployment(before: BoardDocument, after: BoardDocument): BoardDocument {
  const states = after.units.flatMap((unit) => getDeployedState(unit, before, after) ?? []);
  return {
    ...after,
    units: after.units.map((unit) => (isRepositioned(unit, before) ? clearWaypoints(unit) : unit)),
    snapshots: [{ ...after.snapshots[0], units: states }],
  };
}

/** Returns `edit` as Data Mode applies it: to the deployment too, until a step is recorded. */
export function toDataModeEdit(edit: DocumentEdit): DocumentEdit {
  return (document, context) => {
    const edited = edit(document, context);
    if (edited.snapshots.length === 0 || hasRecordedStep(edited)) return edited;
    return updateDeployment(document, edited);
  };
}

/** Returns `edit` as Play Mode applies it: after recording the deployment, and not once the game is over. */
export function toPlayModeEdit(edit: DocumentEdit): DocumentEdit {
  return (document, context) => {
    if (isGameOver(document)) return document;
    const deployed = ensureDeployment(document, context);
    const edited = edit(deployed, context);
    return isDeepEqual(edited, deployed) ? document : edited;
  };
}
