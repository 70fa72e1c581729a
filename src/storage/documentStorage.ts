import type { BoardDocument } from '@/domain/board/types';
import { validateDocument } from '@/domain/board/validateDocument';
import { compactDocument } from '@/domain/boardCode/compactDocument';
import type { KeyValueStorage } from '@/services/types';

import { createVersionedStorage, type ValueFormat } from './versionedStorage';

export const DOCUMENT_KEY_PREFIX = 'board:';

const DOCUMENT_FORMAT: ValueFormat<BoardDocument> = {
  fieldName: 'document',
  parseValue: (json) => {
    const result = validateDocument(json);
    return result.ok ? result.document : undefined;
  },
  protectedStatuses: ['corrupt', 'newerVersion'],
};

export type DocumentLoadResult =
  { status: 'ready'; document: BoardDocument } | { status: 'missing' } | { status: 'unreadable' };

export interface DocumentStorage {
  /** Never rejects: a read error affects this document alone, and makes it unreadable. */
  readDocument: (boardId: string) => Promise<DocumentLoadResult>;
  writeDocument: (document: BoardDocument) => Promise<void>;
  removeDocument: (boardId: string) => Promise<void>;
}

export function getDocumentKey(boardId: string): string {
  return DOCUMENT_KEY_PREFIX + boardId;
}

export function createDocumentStorage(storage: KeyValueStorage): DocumentStorage {
  const { readValue, writeValue } = createVersionedStorage(storage, DOCUMENT_FORMAT);

  async function readDocument(boardId: string): Promise<DocumentLoadResult> {
    const result = await readValue(getDocumentKey(boardId)).catch(() => null);
    if (result?.status === 'ready') return { status: 'ready', document: result.value };
    return { status: result?.status === 'missing' ? 'missing' : 'unreadable' };
  }

  return {
    readDocument,
    writeDocument: (document) => writeValue(getDocumentKey(document.board.id), compactDocument(document)),
    removeDocument: (boardId) => storage.removeItem(getDocumentKey(boardId)),
  };
}
