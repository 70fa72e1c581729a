import type { KeyValueStorage } from '@/services/types';

import { createBoardRepository, type BoardRepository } from './boardRepository';
import { createPreferencesRepository, type PreferencesRepository } from './preferencesRepository';
import { createRosterRepository, type RosterRepository } from './rosterRepository';
import { createSplitStorage } from './splitStorage';
import { createWriteQueue } from './writeQueue';

export interface Persistence extends BoardRepository, RosterRepository, PreferencesRepository {
  /** Attempts every queued write now. Never rejects. */
  flushWrites: () => Promise<void>;
}

/** `onWriteError` is called when a write first fails, and not for its automatic retries. */
export function createPersistence(storage: KeyValueStorage, onWriteError: () => void): Persistence {
  const splitStorage = createSplitStorage(storage);
  const queue = createWriteQueue(onWriteError);
  return {
    ...createBoardRepository(splitStorage, queue),
    ...createRosterRepository(splitStorage, queue),
    ...createPreferencesRepository(splitStorage, queue),
    flushWrites: queue.flushWrites,
  };
}
