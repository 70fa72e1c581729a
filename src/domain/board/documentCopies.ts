import { remapDocumentIds } from './remapDocumentIds';
import { appendNameSuffix } from './text';
import type { BoardDocument, EditContext, MatchMeta } from './types';
import { endStep, endTurn, ensureDeployment, hasUnrecordedChanges } from '../timeline/recordStep';
import { truncateHistory } from '../timeline/truncateHistory';
import { canEndStep } from '../timeline/turnStep';

/** Returns an independent record with new ids and timestamps, and `nameSuffix` after its name. */
export function copyDocument(document: BoardDocument, context: EditContext, nameSuffix = ''): BoardDocument {
  const copy = remapDocumentIds(document, context.createId);
  const name = appendNameSuffix(copy.board.name, nameSuffix);
  return {
    ...copy,
    board: { ...copy.board, name, createdAt: context.timestamp, updatedAt: context.timestamp },
  };
}

export function createBranch(
  document: BoardDocument,
  snapshotIndex: number,
  nameSuffix: string,
  context: EditContext,
): BoardDocument {
  return copyDocument(truncateHistory(document, snapshotIndex), context, nameSuffix);
}

function recordOpenStep(document: BoardDocument, context: EditContext): BoardDocument {
  if (!hasUnrecordedChanges(document)) return document;
  return canEndStep(document) ? endStep(document, context) : endTurn(document, context);
}

/** Returns a match log of `document` whose last step holds any unrecorded changes. */
export function createMatchLog(
  document: BoardDocument,
  meta: MatchMeta,
  context: EditContext,
): BoardDocument {
  const log = copyDocument(recordOpenStep(ensureDeployment(document, context), context), context);
  return { ...log, board: { ...log.board, kind: 'matchLog' }, meta };
}
