import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from '@/domain/preferences';
import type { KeyValueStorage } from '@/services/types';

import { createVersionedStorage, type ValueFormat } from './versionedStorage';
import type { WriteQueue } from './writeQueue';

const PREFERENCES_KEY = 'preferences';

/** Every field is optional, so adding a preference does not invalidate the stored ones. */
const PREFERENCES_FORMAT: ValueFormat<Partial<Preferences>> = {
  fieldName: 'preferences',
  parseValue: (json) => preferencesSchema.partial().safeParse(json).data,
  protectedStatuses: ['newerVersion'],
};

export interface PreferencesRepository {
  /** Missing or unusable preferences resolve to their defaults. Rejects on a read error. */
  loadPreferences: () => Promise<Preferences>;
  savePreferences: (preferences: Preferences) => void;
}

export function createPreferencesRepository(
  storage: KeyValueStorage,
  queue: WriteQueue,
): PreferencesRepository {
  const { readValue, writeValue } = createVersionedStorage(storage, PREFERENCES_FORMAT);
  let latestPreferences: Preferences | null = null;

  async function loadPreferences(): Promise<Preferences> {
    if (latestPreferences) return latestPreferences;
    const result = await queue.runExclusive(() => readValue(PREFERENCES_KEY));
    return result.status === 'ready' ? { ...DEFAULT_PREFERENCES, ...result.value } : DEFAULT_PREFERENCES;
  }

  function savePreferences(preferences: Preferences): void {
    latestPreferences = preferences;
    queue.enqueueWrite(PREFERENCES_KEY, () => writeValue(PREFERENCES_KEY, preferences));
  }

  return { loadPreferences, savePreferences };
}
