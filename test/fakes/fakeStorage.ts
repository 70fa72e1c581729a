import type { KeyValueStorage } from '@/services/types';

/** Android cannot read a longer row back. */
const MAX_ROW_BYTES = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** Makes `getItem` and `getAllKeys` reject. */
  rejectsReads: boolean;
  /** Makes `setItem` and `removeItem` reject. */
  rejectsWrites: boolean;
  /** Keys whose reads and writes reject. */
  rejectedKeys: string[];
  /** `setItem` rejects when the values would total more UTF-8 bytes than this. */
  capacityBytes: number;
  /** Number of writes and removals that still succeed. At 0 nothing changes any more, as after a crash. */
  remainingWriteCount: number;
  /** The key of every `getItem` call, in order. */
  readKeys: string[];
  /** The key of every successful `setItem` call, in order. */
  writtenKeys: string[];
}

export function createFakeStorage(initialEntries: Record<string, string> = {}): FakeStorage {
  function admitWrite(key: string): void {
    if (storage.rejectsWrites || storage.rejectedKeys.includes(key) || storage.remainingWriteCount === 0) {
      throw new Error(`Write of key "${key}" failed`);
    }
    storage.remainingWriteCount -= 1;
  }

  function countBytesExcept(excludedKey: string): number {
    return [...storage.entries]
      .filter(([key]) => key !== excludedKey)
      .reduce((byteCount, [, value]) => byteCount + Buffer.byteLength(value), 0);
  }

  const storage: FakeStorage = {
    entries: new Map(Object.entries(initialEntries)),
    rejectsReads: false,
    rejectsWrites: false,
    rejectedKeys: [],
    capacityBytes: Infinity,
    remainingWriteCount: Infinity,
    readKeys: [],
    writtenKeys: [],

    async getItem(key) {
      storage.readKeys.push(key);
      if (storage.rejectsReads || storage.rejectedKeys.includes(key)) {
        throw new Error(`Read of key "${key}" failed`);
      }
      return storage.entries.get(key) ?? null;
    },

    async getAllKeys() {
      if (storage.rejectsReads) throw new Error('Read of the key list failed');
      return [...storage.entries.keys()];
    },

    async setItem(key, value) {
      const rowBytes = Buffer.byteLength(value);
      if (rowBytes > MAX_ROW_BYTES) throw new Error(`Row "${key}" exceeds ${MAX_ROW_BYTES} bytes`);
      if (countBytesExcept(key) + rowBytes > storage.capacityBytes) {
        throw new Error(`Row "${key}" exceeds capacityBytes ${storage.capacityBytes}`);
      }
      admitWrite(key);
      // Native storage holds UTF-8, which replaces an unpaired surrogate.
      storage.entries.set(key, value.toWellFormed());
      storage.writtenKeys.push(key);
    },

    async removeItem(key) {
      admitWrite(key);
      storage.entries.delete(key);
    },
  };
  return storage;
}
