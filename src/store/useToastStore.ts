import { createStore, useStore, type StoreApi } from 'zustand';

import { useStores } from './StoresContext';

export type ToastTone = 'success' | 'warning' | 'error';

/** The save error has no `message`, because storage reports it without knowing the language. */
type Toast = { kind: 'message'; tone: ToastTone; message: string } | { kind: 'saveError'; tone: 'error' };

export interface ToastState {
  toast: Toast | null;
  showToast: (tone: ToastTone, message: string) => void;
  showSaveError: () => void;
  dismissToast: () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>((set) => ({
    toast: null,
    showToast: (tone, message) => set({ toast: { kind: 'message', tone, message } }),
    showSaveError: () => set({ toast: { kind: 'saveError', tone: 'error' } }),
    dismissToast: () => set({ toast: null }),
  }));
}

export function useToastStore<Slice>(selectSlice: (state: ToastState) => Slice): Slice {
  return useStore(useStores().toast, selectSlice);
}
