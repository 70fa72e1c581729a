import type { StoreApi } from 'zustand';

import type { Services } from '@/services/types';
import { createPersistence } from '@/storage/createPersistence';

import { createEditorStore, type EditorState } from './useEditorStore';
import { createExportStore, type ExportState } from './useExportStore';
import { createLibraryStore, type LibraryState } from './useLibraryStore';
import { createPreferencesStore, type PreferencesState } from './usePreferencesStore';
import { createRosterStore, type RosterState } from './useRosterStore';
import { createToastStore, type ToastState } from './useToastStore';

export interface Stores {
  editor: StoreApi<EditorState>;
  export: StoreApi<ExportState>;
  library: StoreApi<LibraryState>;
  preferences: StoreApi<PreferencesState>;
  roster: StoreApi<RosterState>;
  toast: StoreApi<ToastState>;
  flushWrites: () => Promise<void>;
}

export function createStores(services: Services): Stores {
  const toast = createToastStore();
  const persistence = createPersistence(services.storage, toast.getState().showSaveError);
  const library = createLibraryStore(persistence, services);
  return {
    editor: createEditorStore(persistence, services, library.getState().updateSummary),
    export: createExportStore(),
    library,
    preferences: createPreferencesStore(persistence),
    roster: createRosterStore(persistence),
    toast,
    flushWrites: persistence.flushWrites,
  };
}
