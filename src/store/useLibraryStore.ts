import { createStore, useStore, type StoreApi } from 'zustand';

import { summarizeDocument, type BoardSummary } from '@/domain/board/boardSummary';
import { removeById } from '@/domain/board/lookup';
import type { BoardDocument, EditContext } from '@/domain/board/types';
import { createEditContext } from '@/services/createEditContext';
import type { Services } from '@/services/types';
import type { Persistence } from '@/storage/createPersistence';

import type { LoadStatus } from './loadStatus';
import { useStores } from './StoresContext';

export interface LibraryState {
  status: LoadStatus;
  /** Most recently edited first. */
  summaries: BoardSummary[];
  unreadableIds: string[];
  loadLibrary: () => Promise<void>;
  /** Resolves to null, and adds `boardId` to `unreadableIds`, when the document cannot be read. */
  loadDocument: (boardId: string) => Promise<BoardDocument | null>;
  /** Stores the document that `buildDocument` returns, and returns its id. */
  saveDocument: (buildDocument: (context: EditContext) => BoardDocument) => string;
  updateSummary: (document: BoardDocument) => void;
  deleteDocument: (boardId: string) => void;
}

function sortSummaries(summaries: BoardSummary[]): BoardSummary[] {
  return [...summaries].sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

export function createLibraryStore(persistence: Persistence, services: Services): StoreApi<LibraryState> {
  return createStore<LibraryState>((set, get) => {
    function setUnreadable(boardId: string, isUnreadable: boolean): void {
      const { unreadableIds } = get();
      if (unreadableIds.includes(boardId) === isUnreadable) return;
      set({
        unreadableIds: isUnreadable
          ? [...unreadableIds, boardId]
          : unreadableIds.filter((id) => id !== boardId),
      });
    }

    return {
      status: 'loading',
      summaries: [],
      unreadableIds: [],

      loadLibrary: async () => {
        try {
          const { summaries, unreadableIds } = await persistence.loadLibrary();
          set({ status: 'ready', summaries: sortSummaries(summaries), unreadableIds });
        } catch {
          set({ status: 'error' });
        }
      },

      loadDocument: async (boardId) => {
        const result = await persistence.loadDocument(boardId);
        setUnreadable(boardId, result.status === 'unreadable');
        return result.status === 'ready' ? result.document : null;
      },

      saveDocument: (buildDocument) => {
        const document = buildDocument(createEditContext(services));
        persistence.saveDocument(document);
        get().updateSummary(document);
        return document.board.id;
      },

      updateSummary: (document) => {
        const summary = summarizeDocument(document);
        set({ summaries: sortSummaries([summary, ...removeById(get().summaries, summary.id)]) });
      },

      deleteDocument: (boardId) => {
        persistence.deleteDocument(boardId);
        set({ summaries: removeById(get().summaries, boardId) });
        setUnreadable(boardId, false);
      },
    };
  });
}

export function useLibraryStore<Slice>(selectSlice: (state: LibraryState) => Slice): Slice {
  return useStore(useStores().library, selectSlice);
}
