import { getPositionAt } from './positionAt';
import { getCurrentTurnStep, isGameOver, type TurnStep } from './turnStep';
import { LIMITS } from '../board/limits';
import { findById, getById } from '../board/lookup';
import type { BoardDocument } from '../board/types';

/** Returns the counters that Play Mode showed after it recorded the snapshot at `snapshotIndex`. */
function getTurnStepAfter(document: BoardDocument, snapshotIndex: number): TurnStep {
  const { turn, step } = document.snapshots[snapshotIndex];
  const isLast = snapshotIndex === document.snapshots.length - 1;
  if (isLast && isGameOver(document)) return { turn, step };

  const next = isLast ? getCurrentTurnStep(document.board) : document.snapshots[snapshotIndex + 1];
  const closedTurn = (step > 0 && next.turn > turn) || step === LIMITS.step.max;
  return closedTurn ? { turn: turn + 1, step: 1 } : { turn, step: step + 1 };
}

/**
 * Returns `document` as a plain board right after the snapshot at `snapshotIndex`: nothing later, only the
 * units present by then, and no match metadata. Ids are kept.
 */
export function truncateHistory(document: BoardDocument, snapshotIndex: number): BoardDocument {
  const position = getPositionAt(document, snapshotIndex);
  const { turn, step } = getTurnStepAfter(document, snapshotIndex);
  // Pilots are unit values and not versioned, so a mech keeps its pilot even where no dial was recorded.
  const units = position.units.map((unit) => ({
    ...unit,
    waypoints: undefined,
    pilotId: getById(document.units, unit.id).pilotId,
  }));
  const pilots = document.pilots
    .filter((pilot) => findById(units, pilot.unitId))
    .map((pilot) => findById(position.pilots, pilot.id) ?? { ...pilot, currentDialIndex: 0 });

  return {
    ...position,
    board: { ...document.board, kind: 'board', currentTurn: turn, currentStep: step, currentNote: undefined },
    units,
    pilots,
    snapshots: document.snapshots.slice(0, snapshotIndex + 1),
    meta: null,
  };
}
