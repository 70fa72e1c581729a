import type { BoardDocument } from '@/domain/board/types';
import { createPersistence, type Persistence } from '@/storage/createPersistence';
import { createFakeStorage, type FakeStorage } from '@test/fakes/fakeStorage';

interface PersistenceContext {
  storage: FakeStorage;
  persistence: Persistence;
  onWriteError: jest.Mock;
}

/** Starts a persistence with no state in memory on a new storage that holds `entries`. */
export function openPersistence(entries: Record<string, string> = {}): PersistenceContext {
  const storage = createFakeStorage(entries);
  const onWriteError = jest.fn();
  return { storage, persistence: createPersistence(storage, onWriteError), onWriteError };
}

/** Simulates the next launch, on a copy of `storage` without its faults. */
export function reopenPersistence(storage: FakeStorage): PersistenceContext {
  return openPersistence(Object.fromEntries(storage.entries));
}

/** Simulates a launch after an earlier one saved `documents`. */
export async function openWithDocuments(...documents: BoardDocument[]): Promise<PersistenceContext> {
  const { storage, persistence } = openPersistence();
  documents.forEach(persistence.saveDocument);
  await persistence.flushWrites();
  return reopenPersistence(storage);
}

export async function loadBoardNames(persistence: Persistence): Promise<string[]> {
  const { summaries } = await persistence.loadLibrary();
  return summaries.map((summary) => summary.name).sort();
}

export function listKeys(storage: FakeStorage, prefix = ''): string[] {
  return [...storage.entries.keys()].filter((key) => key.startsWith(prefix)).sort();
}
