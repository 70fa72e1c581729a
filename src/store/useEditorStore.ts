import { createStore, useStore, type StoreApi } from 'zustand';

import {
  applyEdit,
  createEditHistory,
  redoEdit,
  undoEdit,
  type EditHistory,
} from '@/domain/board/editHistory';
import type { BoardDocument, DocumentEdit, EditContext } from '@/domain/board/types';
import { createEditContext } from '@/services/createEditContext';
import type { Services } from '@/services/types';
import type { Persistence } from '@/storage/createPersistence';

import { useStores } from './StoresContext';

type OpenDocument = { status: 'ready'; history: EditHistory } | { status: 'missing' | 'unreadable' };

/** Holds each document that a screen shows. Stacked screens of one board share its state and undo history. */
export interface EditorState {
  /** By board id. A document that is still loading has no entry. */
  openDocuments: Record<string, OpenDocument | undefined>;
  /** Each call needs a matching `closeDocument`; the last one flushes and frees the document. */
  openDocument: (boardId: string) => Promise<void>;
  closeDocument: (boardId: string) => void;
  /** Returns the edited document. See `applyEdit` for `mergeKey`. */
  editDocument: (boardId: string, edit: DocumentEdit, mergeKey?: string) => BoardDocument;
  undoEdit: (boardId: string) => void;
  redoEdit: (boardId: string) => void;
}

export function createEditorStore(
  persistence: Persistence,
  services: Services,
  onDocumentClosed: (document: BoardDocument) => void,
): StoreApi<EditorState> {
  const referenceCounts = new Map<string, number>();

  return createStore<EditorState>((set, get) => {
    function setOpenDocument(boardId: string, openDocument: OpenDocument): void {
      set({ openDocuments: { ...get().openDocuments, [boardId]: openDocument } });
    }

    function updateHistory(
      boardId: string,
      update: (history: EditHistory, context: EditContext) => EditHistory,
    ): BoardDocument {
      const openDocument = get().openDocuments[boardId];
      if (openDocument?.status !== 'ready') throw new Error(`Document "${boardId}" is not open`);
      const history = update(openDocument.history, createEditContext(services));
      if (history !== openDocument.history) {
        setOpenDocument(boardId, { status: 'ready', history });
        persistence.saveDocument(history.document);
      }
      return history.document;
    }

    return {
      openDocuments: {},

      openDocument: async (boardId) => {
        referenceCounts.set(boardId, (referenceCounts.get(boardId) ?? 0) + 1);
        if (get().openDocuments[boardId]) return;
        const result = await persistence.loadDocument(boardId);
        const isStillLoading = referenceCounts.has(boardId) && !get().openDocuments[boardId];
        if (!isStillLoading) return;
        setOpenDocument(
          boardId,
          result.status === 'ready'
            ? { status: 'ready', history: createEditHistory(result.document) }
            : result,
        );
      },

      closeDocument: (boardId) => {
        const referenceCount = (referenceCounts.get(boardId) ?? 0) - 1;
        if (referenceCount > 0) {
          referenceCounts.set(boardId, referenceCount);
          return;
        }
        referenceCounts.delete(boardId);
        const { [boardId]: closedDocument, ...openDocuments } = get().openDocuments;
        set({ openDocuments });
        if (closedDocument?.status === 'ready') onDocumentClosed(closedDocument.history.document);
        void persistence.flushWrites();
      },

      editDocument: (boardId, edit, mergeKey) =>
        updateHistory(boardId, (history, context) => applyEdit(history, edit, context, mergeKey)),
      undoEdit: (boardId) => updateHistory(boardId, undoEdit),
      redoEdit: (boardId) => updateHistory(boardId, redoEdit),
    };
  });
}

export function useEditorStore<Slice>(selectSlice: (state: EditorState) => Slice): Slice {
  return useStore(useStores().editor, selectSlice);
}
