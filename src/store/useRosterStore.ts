import { createStore, useStore, type StoreApi } from 'zustand';

import type { UnitTemplate } from '@/domain/board/types';
import type { Persistence } from '@/storage/createPersistence';

import type { LoadStatus } from './loadStatus';
import { useStores } from './StoresContext';

export interface RosterState {
  status: LoadStatus;
  /** Null until the user first changes the roster. */
  savedTemplates: UnitTemplate[] | null;
  loadRoster: () => Promise<void>;
  saveTemplates: (templates: UnitTemplate[]) => void;
  replaceUnreadableRoster: (templates: UnitTemplate[]) => void;
}

export function createRosterStore(persistence: Persistence): StoreApi<RosterState> {
  return createStore<RosterState>((set) => ({
    status: 'loading',
    savedTemplates: null,

    loadRoster: async () => {
      try {
        set({ savedTemplates: await persistence.loadRoster(), status: 'ready' });
      } catch {
        set({ status: 'error' });
      }
    },

    saveTemplates: (savedTemplates) => {
      set({ savedTemplates });
      persistence.saveRoster(savedTemplates);
    },

    replaceUnreadableRoster: (savedTemplates) => {
      set({ savedTemplates, status: 'ready' });
      persistence.replaceRoster(savedTemplates);
    },
  }));
}

export function useRosterStore<Slice>(selectSlice: (state: RosterState) => Slice): Slice {
  return useStore(useStores().roster, selectSlice);
}
