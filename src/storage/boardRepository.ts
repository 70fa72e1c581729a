import { summarizeDocument } from '@/domain/board/boardSummary';
import type { BoardDocument } from '@/domain/board/types';

import { createDocumentStorage, getDocumentKey, type DocumentLoadResult } from './documentStorage';
import { createLibraryIndex, type Library } from './libraryIndex';
import type { SplitStorage } from './splitStorage';
import type { WriteQueue } from './writeQueue';

/** Loads reflect every earlier save and delete, also while its write is queued or has failed. */
export interface BoardRepository {
  /** Reads no document when the index is up to date. Rejects on a read error of the index or key list. */
  loadLibrary: () => Promise<Library>;
  /** Never rejects. */
  loadDocument: (boardId: string) => Promise<DocumentLoadResult>;
  /** Queues `document`, which is serialized only when it is written. */
  saveDocument: (document: BoardDocument) => void;
  /** Starts the removal at once, in place of any queued write. Later saves of `boardId` are ignored. */
  deleteDocument: (boardId: string) => void;
}

export function createBoardRepository(storage: SplitStorage, queue: WriteQueue): BoardRepository {
  const documents = createDocumentStorage(storage);
  const index = createLibraryIndex(storage, documents, queue);
  const unsavedDocuments = new Map<string, BoardDocument>();
  const deletedIds = new Set<string>();

  /** Returns the state that supersedes the stored one, or null when there is none. */
  function findNewerState(boardId: string): DocumentLoadResult | null {
    if (deletedIds.has(boardId)) return { status: 'missing' };
    const document = unsavedDocuments.get(boardId);
    return document ? { status: 'ready', document } : null;
  }

  function loadLibrary(): Promise<Library> {
    return queue.runExclusive(async () => {
      const { summaries, unreadableIds } = await index.readLibrary();
      // A failed cleanup loses nothing, and the next load repeats it.
      await storage.removeOrphanedParts(queue.hasWrite).catch(() => undefined);
      return {
        summaries: [
          ...summaries.filter((summary) => !findNewerState(summary.id)),
          ...[...unsavedDocuments.values()].map(summarizeDocument),
        ],
        unreadableIds: unreadableIds.filter((boardId) => !findNewerState(boardId)),
      };
    });
  }

  async function loadDocument(boardId: string): Promise<DocumentLoadResult> {
    return (
      findNewerState(boardId) ??
      queue.runExclusive(async () => {
        const storedState = await documents.readDocument(boardId);
        return findNewerState(boardId) ?? storedState;
      })
    );
  }

  function saveDocument(document: BoardDocument): void {
    const boardId = document.board.id;
    if (deletedIds.has(boardId)) return;
    unsavedDocuments.set(boardId, document);
    queue.enqueueWrite(getDocumentKey(boardId), async () => {
      await index.setDirtyFlag(boardId);
      await documents.writeDocument(document);
      index.updateSummary(boardId, summarizeDocument(document));
      if (unsavedDocuments.get(boardId) === document) unsavedDocuments.delete(boardId);
    });
  }

  function deleteDocument(boardId: string): void {
    deletedIds.add(boardId);
    unsavedDocuments.delete(boardId);
    queue.enqueueWrite(getDocumentKey(boardId), async () => {
      await documents.removeDocument(boardId);
      index.updateSummary(boardId, null);
    });
    void queue.flushWrites();
  }

  return { loadLibrary, loadDocument, saveDocument, deleteDocument };
}
