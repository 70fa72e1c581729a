import { useEffect } from 'react';

import type { BoardDocument, DocumentEdit } from '@/domain/board/types';
import { useEditorStore } from '@/store/useEditorStore';

/** Applies `edit` and returns the result. Consecutive edits with one `mergeKey` are one undo entry. */
export type ApplyEdit = (edit: DocumentEdit, mergeKey?: string) => BoardDocument;

export interface DocumentEditor {
  document: BoardDocument;
  canUndo: boolean;
  canRedo: boolean;
  applyEdit: ApplyEdit;
  undoEdit: () => void;
  redoEdit: () => void;
}

type EditorResult =
  { status: 'ready'; editor: DocumentEditor } | { status: 'loading' | 'missing' | 'unreadable' };

/** Keeps the document with `boardId` open while the calling screen is mounted. */
export function useDocumentEditor(boardId: string): EditorResult {
  const { openDocuments, openDocument, closeDocument, editDocument, undoEdit, redoEdit } = useEditorStore(
    (state) => state,
  );

  useEffect(() => {
    void openDocument(boardId);
    return () => closeDocument(boardId);
  }, [boardId, openDocument, closeDocument]);

  const entry = openDocuments[boardId];
  if (entry?.status !== 'ready') return { status: entry?.status ?? 'loading' };
  const { document, undoStack, redoStack } = entry.history;
  return {
    status: 'ready',
    editor: {
      document,
      canUndo: undoStack.length > 0,
      canRedo: redoStack.length > 0,
      applyEdit: (edit, mergeKey) => editDocument(boardId, edit, mergeKey),
      undoEdit: () => undoEdit(boardId),
      redoEdit: () => redoEdit(boardId),
    },
  };
}
