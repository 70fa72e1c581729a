import { canEndStep, DEPLOYMENT, getCurrentTurnStep, isGameOver, type TurnStep } from './turnStep';
import { captureUnitState, clearWaypoints, getLastUnitStates, hasStateChanged } from './unitStates';
import { LIMITS } from '../board/limits';
import type { BoardDocument, EditContext, Snapshot, TerrainPiece, UnitState } from '../board/types';

function getDestroyedTerrainIds(terrain: TerrainPiece[]): string[] | undefined {
  const ids = terrain.filter((piece) => piece.destroyed).map((piece) => piece.id);
  return ids.length > 0 ? ids : undefined;
}

function getChangedUnitStates(document: BoardDocument): UnitState[] {
  const previousStates = getLastUnitStates(document.snapshots);
  return document.units
    .map((unit) => captureUnitState(document, unit))
    .filter((state) => hasStateChanged(state, previousStates.get(state.unitId)));
}

function createSnapshot(
  document: BoardDocument,
  turnStep: TurnStep,
  note: string,
  context: EditContext,
): Snapshot {
  return {
    id: context.createId(),
    ...turnStep,
    takenAt: context.timestamp,
    note,
    destroyedTerrainIds: getDestroyedTerrainIds(document.terrain),
    units: getChangedUnitStates(document),
  };
}

/** Records the current position as the deployment, unless `document` already has a snapshot. */
export function ensureDeployment(document: BoardDocument, context: EditContext): BoardDocument {
  if (document.snapshots.length > 0) return document;
  return { ...document, snapshots: [createSnapshot(document, DEPLOYMENT, '', context)] };
}

/** Records the open step, which takes the current note and waypoints, and sets the counters to `next`. */
function closeStep(openDocument: BoardDocument, next: TurnStep, context: EditContext): BoardDocument {
  const document = ensureDeployment(openDocument, context);
  const { board } = document;
  const snapshot = createSnapshot(document, getCurrentTurnStep(board), board.currentNote ?? '', context);
  return {
    ...document,
    board: { ...board, currentTurn: next.turn, currentStep: next.step, currentNote: undefined },
    units: document.units.map(clearWaypoints),
    snapshots: [...document.snapshots, snapshot],
  };
}

export function endStep(document: BoardDocument, context: EditContext): BoardDocument {
  if (!canEndStep(document)) return document;
  const { turn, step } = getCurrentTurnStep(document.board);
  return closeStep(document, { turn, step: step + 1 }, context);
}

export function endTurn(document: BoardDocument, context: EditContext): BoardDocument {
  if (isGameOver(document)) return document;
  const current = getCurrentTurnStep(document.board);
  const next = current.turn === LIMITS.turn.max ? current : { turn: current.turn + 1, step: 1 };
  return closeStep(document, next, context);
}

/** Returns whether the open step holds a note or differs from the last snapshot. */
export function hasUnrecordedChanges(document: BoardDocument): boolean {
  const lastSnapshot = document.snapshots.at(-1);
  if (!lastSnapshot) return false;
  const recordedIds = lastSnapshot.destroyedTerrainIds ?? [];
  return (
    Boolean(document.board.currentNote) ||
    getChangedUnitStates(document).length > 0 ||
    document.terrain.some((piece) => Boolean(piece.destroyed) !== recordedIds.includes(piece.id))
  );
}

/** Returns the moment that the current position shows: the open step once it has changes, else the last snapshot. */
export function getShownTurnStep(document: BoardDocument): TurnStep {
  if (hasUnrecordedChanges(document)) return getCurrentTurnStep(document.board);
  const { turn, step } = document.snapshots.at(-1) ?? DEPLOYMENT;
  return { turn, step };
}
