import { getPositionAt } from './positionAt';
import { getShownTurnStep, hasUnrecordedChanges } from './recordStep';
import {
  compareTurnSteps,
  findSnapshotIndex,
  getCurrentTurnStep,
  isGameOver,
  type TurnStep,
} from './turnStep';
import type { BoardDocument, BoardPosition } from '../board/types';

export interface TimedPosition {
  position: BoardPosition;
  turnStep: TurnStep;
}

/** Returns the position of `document` at `turnStep`, or at the nearest earlier moment that it has. */
export function getComparedPosition(document: BoardDocument, turnStep: TurnStep): TimedPosition {
  const { snapshots } = document;
  const latestTurnStep = getShownTurnStep(document);
  if (compareTurnSteps(turnStep, latestTurnStep) >= 0)
    return { position: document, turnStep: latestTurnStep };

  const snapshotIndex = Math.max(0, findSnapshotIndex(snapshots, turnStep));
  return { position: getPositionAt(document, snapshotIndex), turnStep: snapshots[snapshotIndex] };
}

/** Returns the moment of another board that matches the current position of `document`. */
export function getComparisonTurnStep(document: BoardDocument): TurnStep {
  const { turn, step } = getCurrentTurnStep(document.board);
  // Step 0 of a later turn selects the end of the turn before it, however many steps that has.
  return hasUnrecordedChanges(document) || isGameOver(document) ? { turn, step } : { turn, step: step - 1 };
}
