import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { MoveAnimation } from '@/components/Board/layers/PathAnimationView';
import { MOTION_MS } from '@/constants/designTokens';
import type { BoardDocument } from '@/domain/board/types';
import { getRecordedStep, getTransitionPaths, type RecordedStep } from '@/domain/timeline/stepChanges';
import { useBackgroundEffect } from '@/hooks/useBackgroundEffect';
import { useStableValue } from '@/hooks/useStableValue';
import { usePlaybackStore, type PlaybackState } from '@/store/usePlaybackStore';

const STEP_INTERVAL_MS = 1000;
/** The share of each step's interval that the move animation takes. */
const ANIMATION_FRACTION = 0.6;

interface Playback {
  playback: PlaybackState;
  step: RecordedStep;
  moveAnimation: MoveAnimation;
}

/** Runs the timeline of `document`. Play stops when the app or the screen leaves the foreground. */
export function usePlayback(document: BoardDocument, initialIndex: number): Playback {
  const playback = usePlaybackStore(document.snapshots.length, initialIndex);
  const { snapshotIndex, previousIndex, isPlaying, advancePlayback, pausePlayback } = playback;
  const intervalMs = STEP_INTERVAL_MS / playback.speed;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isPlaying) return undefined;
    const interval = setInterval(advancePlayback, intervalMs);
    return () => clearInterval(interval);
  }, [isPlaying, intervalMs, advancePlayback]);

  useEffect(() => {
    if (!isFocused) pausePlayback();
  }, [isFocused, pausePlayback]);

  useBackgroundEffect(pausePlayback);

  const step = getRecordedStep(document, snapshotIndex);
  // The terrain layer is redrawn only when a piece is destroyed or restored.
  const terrain = useStableValue(step.position.terrain);
  return {
    playback,
    step: { ...step, position: { ...step.position, terrain } },
    moveAnimation: {
      key: snapshotIndex,
      durationMs: isPlaying ? intervalMs * ANIMATION_FRACTION : MOTION_MS.normal,
      pathsByUnitId: getTransitionPaths(document, previousIndex, snapshotIndex),
    },
  };
}
