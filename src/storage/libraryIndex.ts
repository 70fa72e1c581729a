import * as z from 'zod';

import { boardSummarySchema, summarizeDocument, type BoardSummary } from '@/domain/board/boardSummary';
import type { KeyValueStorage } from '@/services/types';

import { DOCUMENT_KEY_PREFIX, type DocumentStorage } from './documentStorage';
import { createVersionedStorage, type ValueFormat } from './versionedStorage';
import type { WriteQueue } from './writeQueue';

const INDEX_KEY = 'index';
const DIRTY_FLAG_KEY_PREFIX = 'dirty:';

/** Compiled, because every row is parsed before the first one is shown. */
const summariesSchema = z.compile(z.array(boardSummarySchema));

/** The index is derived from the documents, so any unreadable value can be replaced. */
const INDEX_FORMAT: ValueFormat<BoardSummary[]> = {
  fieldName: 'summaries',
  parseValue: (json) => summariesSchema.safeParse(json).data,
  protectedStatuses: [],
};

export interface Library {
  summaries: BoardSummary[];
  unreadableIds: string[];
}

/** The summaries of the stored documents. Call its functions only from a write or task of the queue. */
interface LibraryIndex {
  /** Reads the index, and repairs it from the documents whose summary is missing or flagged dirty. */
  readLibrary: () => Promise<Library>;
  /** Must precede a document's write. The flag stays in storage until the index has its new summary. */
  setDirtyFlag: (boardId: string) => Promise<void>;
  /** Queues an index write for a document that was written or, with a null `summary`, removed. */
  updateSummary: (boardId: string, summary: BoardSummary | null) => void;
}

function extractIds(keys: readonly string[], prefix: string): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

export function createLibraryIndex(
  storage: KeyValueStorage,
  documents: DocumentStorage,
  queue: WriteQueue,
): LibraryIndex {
  const { readValue, writeValue } = createVersionedStorage(storage, INDEX_FORMAT);
  /** Null until the library is first read. */
  let summariesById: Map<string, BoardSummary> | null = null;
  /** Boards whose dirty flag the next index write removes. */
  let reconciledIds = new Set<string>();

  async function readLibrary(): Promise<Library> {
    const keys = await storage.getAllKeys();
    const index = await readValue(INDEX_KEY);
    const storedSummaries = index.status === 'ready' ? index.value : [];
    const boardIds = new Set(extractIds(keys, DOCUMENT_KEY_PREFIX));
    const dirtyIds = new Set(extractIds(keys, DIRTY_FLAG_KEY_PREFIX));

    const validSummaries = storedSummaries.filter(({ id }) => boardIds.has(id) && !dirtyIds.has(id));
    const summaries = new Map(validSummaries.map((summary) => [summary.id, summary]));
    const unreadableIds: string[] = [];
    for (const boardId of boardIds) {
      if (summaries.has(boardId)) continue;
      const result = await documents.readDocument(boardId);
      if (result.status === 'ready') summaries.set(boardId, summarizeDocument(result.document));
      else unreadableIds.push(boardId);
    }

    summariesById = summaries;
    reconciledIds = dirtyIds;
    const hasChanged = validSummaries.length < Math.max(storedSummaries.length, summaries.size);
    if (hasChanged || dirtyIds.size > 0) scheduleIndexWrite();
    return { summaries: [...summaries.values()], unreadableIds };
  }

  async function writeIndex(): Promise<void> {
    const summaries = summariesById ? [...summariesById.values()] : (await readLibrary()).summaries;
    await writeValue(INDEX_KEY, summaries);
    for (const boardId of reconciledIds) await storage.removeItem(DIRTY_FLAG_KEY_PREFIX + boardId);
    reconciledIds.clear();
  }

  /** `writeIndex` takes the summaries when it runs, so a queued write already covers a later change. */
  function scheduleIndexWrite(): void {
    if (!queue.hasWrite(INDEX_KEY)) queue.enqueueWrite(INDEX_KEY, writeIndex);
  }

  async function setDirtyFlag(boardId: string): Promise<void> {
    reconciledIds.delete(boardId);
    await storage.setItem(DIRTY_FLAG_KEY_PREFIX + boardId, 'true');
  }

  function updateSummary(boardId: string, summary: BoardSummary | null): void {
    if (summary) summariesById?.set(boardId, summary);
    else summariesById?.delete(boardId);
    reconciledIds.add(boardId);
    scheduleIndexWrite();
  }

  return { readLibrary, setDirtyFlag, updateSummary };
}
