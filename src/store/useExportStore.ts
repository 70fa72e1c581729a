import { createStore, useStore, type StoreApi } from 'zustand';

import type { Bounds } from '@/domain/geometry/bounds';
import type { BoardScene } from '@/domain/view/scene';

import { useStores } from './StoresContext';

/** What the board showed when the user opened the Export screen. */
export interface ExportView {
  scene: BoardScene;
  /** The visible part of the board, in inches. */
  visibleArea: Bounds;
  /** Null for the document's current position. */
  snapshotIndex: number | null;
}

export interface ExportState {
  view: ExportView | null;
  setView: (view: ExportView | null) => void;
}

export function createExportStore(): StoreApi<ExportState> {
  return createStore<ExportState>((set) => ({ view: null, setView: (view) => set({ view }) }));
}

export function useExportStore<Slice>(selectSlice: (state: ExportState) => Slice): Slice {
  return useStore(useStores().export, selectSlice);
}
