import type { Page } from '@playwright/test';

import type { BoardDocument } from '@/domain/board/types';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import { createPersistence } from '@/storage/createPersistence';
import { createFakeStorage } from '@test/fakes/fakeStorage';

/** idb-keyval's defaults, which the preview's storage uses. */
const DATABASE = { databaseName: 'keyval-store', storeName: 'keyval' };

export interface StoredData {
  documents?: BoardDocument[];
  preferences?: Partial<Preferences>;
  /** Raw storage values, written over those of `documents`. */
  entries?: Record<string, string>;
}

async function createEntries({
  documents = [],
  preferences,
  entries,
}: StoredData): Promise<[string, string][]> {
  const storage = createFakeStorage();
  const persistence = createPersistence(storage, () => undefined);
  await persistence.loadLibrary();
  documents.forEach(persistence.saveDocument);
  if (preferences) persistence.savePreferences({ ...DEFAULT_PREFERENCES, ...preferences });
  await persistence.flushWrites();
  return Object.entries({ ...Object.fromEntries(storage.entries), ...entries });
}

export async function writeDatabase(page: Page, data: StoredData): Promise<void> {
  await page.evaluate(
    ({ databaseName, storeName, entries }) =>
      new Promise<void>((resolve) => {
        const request = indexedDB.open(databaseName);
        request.onupgradeneeded = () => request.result.createObjectStore(storeName);
        request.onsuccess = () => {
          const transaction = request.result.transaction(storeName, 'readwrite');
          for (const [key, value] of entries) transaction.objectStore(storeName).put(value, key);
          transaction.oncomplete = () => resolve();
        };
      }),
    { ...DATABASE, entries: await createEntries(data) },
  );
}

function readEntries(page: Page): Promise<Record<string, string>> {
  return page.evaluate(
    ({ databaseName, storeName }) =>
      new Promise<Record<string, string>>((resolve) => {
        const request = indexedDB.open(databaseName);
        request.onsuccess = () => {
          const transaction = request.result.transaction(storeName);
          const keys = transaction.objectStore(storeName).getAllKeys();
          const values = transaction.objectStore(storeName).getAll();
          transaction.oncomplete = () =>
            resolve(Object.fromEntries(keys.result.map((key, index) => [key, values.result[index]])));
        };
      }),
    DATABASE,
  );
}

/** Returns the documents that the app would load if `page` were reloaded now. */
export async function readStoredDocuments(page: Page): Promise<BoardDocument[]> {
  const persistence = createPersistence(createFakeStorage(await readEntries(page)), () => undefined);
  const { summaries } = await persistence.loadLibrary();
  const results = await Promise.all(summaries.map(({ id }) => persistence.loadDocument(id)));
  return results.flatMap((result) => (result.status === 'ready' ? [result.document] : []));
}
