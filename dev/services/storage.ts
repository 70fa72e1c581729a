import { del, get, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/types';

/** Uses IndexedDB because the 5 MB quota of localStorage is smaller than one board at the limits. */
export const storage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
};
