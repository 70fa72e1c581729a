import { useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { clamp } from '@/domain/geometry/point';

const SPEEDS = [1, 2, 0.5];

export interface PlaybackState {
  snapshotIndex: number;
  /** The snapshot shown before `snapshotIndex`, at which the move animation starts. */
  previousIndex: number;
  isPlaying: boolean;
  /** Steps per second. */
  speed: number;
  /** Pauses and shows the snapshot at `snapshotIndex`, clamped to the timeline. */
  seekSnapshot: (snapshotIndex: number) => void;
  /** Shows the next snapshot, and stops at the last. */
  advancePlayback: () => void;
  /** Restarts from the first snapshot when the last is shown. */
  startPlayback: () => void;
  pausePlayback: () => void;
  cycleSpeed: () => void;
}

function createPlaybackStore(lastIndex: number, initialIndex: number): StoreApi<PlaybackState> {
  return createStore<PlaybackState>((set, get) => {
    function showSnapshot(requestedIndex: number, isPlaying: boolean): void {
      const snapshotIndex = clamp(requestedIndex, 0, lastIndex);
      set({
        snapshotIndex,
        previousIndex: get().snapshotIndex,
        isPlaying: isPlaying && snapshotIndex < lastIndex,
      });
    }

    return {
      snapshotIndex: initialIndex,
      previousIndex: initialIndex,
      isPlaying: false,
      speed: SPEEDS[0],
      seekSnapshot: (snapshotIndex) => showSnapshot(snapshotIndex, false),
      advancePlayback: () => showSnapshot(get().snapshotIndex + 1, true),
      startPlayback: () => showSnapshot(get().snapshotIndex === lastIndex ? 0 : get().snapshotIndex, true),
      pausePlayback: () => set({ isPlaying: false }),
      cycleSpeed: () => set({ speed: SPEEDS[(SPEEDS.indexOf(get().speed) + 1) % SPEEDS.length] }),
    };
  });
}

/** Returns a store that lives as long as the calling screen, so no state carries over between documents. */
export function usePlaybackStore(snapshotCount: number, initialIndex: number): PlaybackState {
  const [store] = useState(() => createPlaybackStore(snapshotCount - 1, initialIndex));
  return useStore(store);
}
