import isDeepEqual from 'fast-deep-equal';

import { setUpdatedAt } from './boardEdits';
import type { BoardDocument, DocumentEdit, EditContext } from './types';

const MAX_UNDO_DEPTH = 250;

export interface EditHistory {
  document: BoardDocument;
  undoStack: BoardDocument[];
  redoStack: BoardDocument[];
  /** The `mergeKey` of the edit that produced `document`. */
  lastMergeKey?: string;
}

export function createEditHistory(document: BoardDocument): EditHistory {
  return { document, undoStack: [], redoStack: [] };
}

/**
 * Applies `edit` as one undo entry; an edit that changes nothing adds none. An edit with the same `mergeKey`
 * as the previous one replaces it, which makes the keystrokes in a field one entry.
 */
export function applyEdit(
  history: EditHistory,
  edit: DocumentEdit,
  context: EditContext,
  mergeKey?: string,
): EditHistory {
  const isMerged = mergeKey !== undefined && mergeKey === history.lastMergeKey;
  const base = isMerged ? { ...undoEdit(history, context), redoStack: [] } : history;
  const edited = edit(base.document, context);
  if (isDeepEqual(edited, base.document)) return base;
  return {
    document: setUpdatedAt(edited, context.timestamp),
    undoStack: [...base.undoStack, base.document].slice(-MAX_UNDO_DEPTH),
    redoStack: [],
    lastMergeKey: mergeKey,
  };
}

export function undoEdit(history: EditHistory, context: EditContext): EditHistory {
  const previous = history.undoStack.at(-1);
  if (!previous) return history;
  return {
    document: setUpdatedAt(previous, context.timestamp),
    undoStack: history.undoStack.slice(0, -1),
    redoStack: [...history.redoStack, history.document],
  };
}

export function redoEdit(history: EditHistory, context: EditContext): EditHistory {
  const next = history.redoStack.at(-1);
  if (!next) return history;
  return {
    document: setUpdatedAt(next, context.timestamp),
    undoStack: [...history.undoStack, history.document],
    redoStack: history.redoStack.slice(0, -1),
  };
}
