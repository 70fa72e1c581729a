import { createSplitStorage, MAX_ROW_LENGTH } from '@/storage/splitStorage';
import { createFakeStorage } from '@test/fakes/fakeStorage';

import { listKeys } from './openPersistence';

const OLD_VALUE = 'a'.repeat(2 * MAX_ROW_LENGTH);
const NEW_VALUE = 'b'.repeat(2 * MAX_ROW_LENGTH);

async function openWithValue(value: string) {
  const storage = createFakeStorage();
  const splitStorage = createSplitStorage(storage);
  await splitStorage.setItem('key', value);
  return { storage, splitStorage };
}

describe('setItem', () => {
  it('stores a value that exceeds the row limit in bytes but not in characters', async () => {
    const value = '機'.repeat(1_500_000);

    const { splitStorage } = await openWithValue(value);

    expect(await splitStorage.getItem('key')).toBe(value);
  });

  it('keeps a surrogate pair at the row boundary in one part', async () => {
    const { storage } = await openWithValue(`${'a'.repeat(MAX_ROW_LENGTH - 1)}🤖`);

    expect(storage.entries.get('part:1:1:key')).toBe('🤖');
  });

  it('writes the parts before the pointer', async () => {
    const { storage } = await openWithValue(OLD_VALUE);

    expect(storage.writtenKeys).toEqual(['part:1:0:key', 'part:1:1:key', 'key']);
  });

  it('removes the parts of the previous value', async () => {
    const { storage, splitStorage } = await openWithValue(OLD_VALUE);

    await splitStorage.setItem('key', '{}');

    expect(listKeys(storage)).toEqual(['key']);
  });

  it('releases the new parts when storage fills up among them', async () => {
    const { storage, splitStorage } = await openWithValue(OLD_VALUE);
    storage.capacityBytes = 3.5 * MAX_ROW_LENGTH;

    await expect(splitStorage.setItem('key', NEW_VALUE)).rejects.toThrow('capacityBytes');

    expect(listKeys(storage)).toEqual(['key', 'part:1:0:key', 'part:1:1:key']);
  });

  it('keeps the new parts when a rejected pointer write takes effect, as on iOS', async () => {
    const { storage, splitStorage } = await openWithValue(OLD_VALUE);
    jest.spyOn(storage, 'setItem').mockImplementation(async (key, value) => {
      storage.entries.set(key, value);
      if (key === 'key') throw new Error('Pointer write failed');
    });

    await expect(splitStorage.setItem('key', NEW_VALUE)).rejects.toThrow('Pointer');

    expect(await splitStorage.getItem('key')).toBe(NEW_VALUE);
  });
});

describe('removeOrphanedParts', () => {
  const ENTRIES = {
    key: 'parts:2:1',
    'part:1:0:key': 'old',
    'part:2:0:key': 'current',
    'part:1:0:deleted': 'old',
  };

  it('removes the parts that no pointer refers to', async () => {
    const storage = createFakeStorage(ENTRIES);

    await createSplitStorage(storage).removeOrphanedParts(() => false);

    expect(listKeys(storage)).toEqual(['key', 'part:2:0:key']);
  });

  it('keeps the parts behind a corrupt pointer', async () => {
    const storage = createFakeStorage({ key: 'parts:', 'part:1:0:key': 'current' });

    await createSplitStorage(storage).removeOrphanedParts(() => false);

    expect(listKeys(storage)).toEqual(['key', 'part:1:0:key']);
  });

  it('keeps every part of a busy key', async () => {
    const storage = createFakeStorage(ENTRIES);

    await createSplitStorage(storage).removeOrphanedParts((key) => key === 'key');

    expect(listKeys(storage)).toEqual(['key', 'part:1:0:key', 'part:2:0:key']);
  });
});
