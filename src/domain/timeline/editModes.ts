import isDeepEqual from 'fast-deep-equal';

import { ensureDeployment } from './recordStep';
import { hasRecordedStep, isGameOver } from './turnStep';
import { captureUnitState } from './unitStates';
import { findById } from '../board/lookup';
import type { BoardDocument, DocumentEdit, Snapshot, UnitState } from '../board/types';
import { isSamePoint, toPoint } from '../geometry/point';

/** Returns `deployed` with the values that differ between `before` and `after`. */
function mergeStateChange(deployed: UnitState, before: UnitState, after: UnitState): UnitState {
  return {
    unitId: deployed.unitId,
    ...toPoint(isSamePoint(before, after) ? deployed : after),
    facingDeg: before.facingDeg === after.facingDeg ? deployed.facingDeg : after.facingDeg,
    destroyed: before.destroyed === after.destroyed ? deployed.destroyed : after.destroyed,
    // Pilot edits remap recorded indexes themselves; only a missing index is filled in.
    dialIndex: deployed.dialIndex ?? after.dialIndex,
  };
}

/** Applies the change from `before` to `after` to `deployment`, leaving out unrecorded Play Mode moves. */
function updateDeployment(deployment: Snapshot, before: BoardDocument, after: BoardDocument): Snapshot {
  const units = after.units.flatMap((unit) => {
    const state = captureUnitState(after, unit);
    const unitBefore = findById(before.units, unit.id);
    if (!unitBefore) return [state];
    const deployed = deployment.units.find(({ unitId }) => unitId === unit.id);
    return deployed ? [mergeStateChange(deployed, captureUnitState(before, unitBefore), state)] : [];
  });
  return { ...deployment, units };
}

/** Returns `edit` as Data Mode applies it: to the deployment too, until a step is recorded. */
export function toDataModeEdit(edit: DocumentEdit): DocumentEdit {
  return (document, context) => {
    const edited = edit(document, context);
    if (edited.snapshots.length === 0 || hasRecordedStep(edited)) return edited;
    return { ...edited, snapshots: [updateDeployment(edited.snapshots[0], document, edited)] };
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
