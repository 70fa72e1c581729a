import { getPositionAt } from './positionAt';
import { getShownTurnStep } from './recordStep';
import { compareTurnSteps, findSnapshotIndex, type TurnStep } from './turnStep';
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
