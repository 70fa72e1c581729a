import { createStore, useStore, type StoreApi } from 'zustand';

import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import type { Persistence } from '@/storage/createPersistence';

import type { LoadStatus } from './loadStatus';
import { useStores } from './StoresContext';

export interface PreferencesState {
  status: LoadStatus;
  /** The defaults until loading succeeds, so that a read error does not lock the app. */
  preferences: Preferences;
  loadPreferences: () => Promise<void>;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

export function createPreferencesStore(persistence: Persistence): StoreApi<PreferencesState> {
  return createStore<PreferencesState>((set, get) => ({
    status: 'loading',
    preferences: DEFAULT_PREFERENCES,

    loadPreferences: async () => {
      try {
        set({ preferences: await persistence.loadPreferences(), status: 'ready' });
      } catch {
        set({ status: 'error' });
      }
    },

    updatePreferences: (changes) => {
      const preferences = { ...get().preferences, ...changes };
      set({ preferences, status: 'ready' });
      persistence.savePreferences(preferences);
    },
  }));
}

export function usePreferencesStore<Slice>(selectSlice: (state: PreferencesState) => Slice): Slice {
  return useStore(useStores().preferences, selectSlice);
}
