import { LIMITS } from '../board/limits';
import type { Board, BoardDocument, Snapshot } from '../board/types';

export type TurnStep = Pick<Snapshot, 'turn' | 'step'>;

export const DEPLOYMENT: TurnStep = { turn: 1, step: 0 };

export function compareTurnSteps(first: TurnStep, second: TurnStep): number {
  return first.turn - second.turn || first.step - second.step;
}

export function getCurrentTurnStep(board: Board): TurnStep {
  return { turn: board.currentTurn, step: board.currentStep };
}

/** Returns the highest turn with a recorded step. The deployment is not a step. */
export function getTurnCount(document: BoardDocument): number {
  const lastSnapshot = document.snapshots.at(-1);
  return lastSnapshot && lastSnapshot.step > 0 ? lastSnapshot.turn : 0;
}

export function hasRecordedStep(document: BoardDocument): boolean {
  return getTurnCount(document) > 0;
}

/** Returns whether the last turn is closed, which leaves the counters equal to the last snapshot's. */
export function isGameOver(document: BoardDocument): boolean {
  const lastSnapshot = document.snapshots.at(-1);
  return (
    lastSnapshot?.turn === LIMITS.turn.max &&
    compareTurnSteps(lastSnapshot, getCurrentTurnStep(document.board)) === 0
  );
}

export function canEndStep(document: BoardDocument): boolean {
  return document.board.currentStep < LIMITS.step.max && !isGameOver(document);
}

/** Returns the index of the last snapshot at or before `turnStep`, or -1 when there is none. */
export function findSnapshotIndex(snapshots: Snapshot[], turnStep: TurnStep): number {
  return snapshots.findLastIndex((snapshot) => compareTurnSteps(snapshot, turnStep) <= 0);
}
