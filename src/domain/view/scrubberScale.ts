import { clamp } from '../geometry/point';
import type { TurnSummary } from '../timeline/turnSummaries';

/** Snapshots are evenly spaced over `width` points, less room for the thumb at each end. */
export interface ScrubberScale {
  width: number;
  snapshotCount: number;
}

const END_INSET_PT = 11;

function getStepWidth({ width, snapshotCount }: ScrubberScale): number {
  return Math.max(1, width - 2 * END_INSET_PT) / Math.max(1, snapshotCount - 1);
}

export function getSnapshotOffset(snapshotIndex: number, scale: ScrubberScale): number {
  return END_INSET_PT + snapshotIndex * getStepWidth(scale);
}

export function getSnapshotAt(offset: number, scale: ScrubberScale): number {
  return clamp(Math.round((offset - END_INSET_PT) / getStepWidth(scale)), 0, scale.snapshotCount - 1);
}

/** Returns the part of the track that leads up to the snapshots of `summary`. */
export function getTurnExtent(summary: TurnSummary, scale: ScrubberScale): { start: number; end: number } {
  const { firstSnapshotIndex, snapshotCount } = summary;
  const lastIndex = firstSnapshotIndex + snapshotCount - 1;
  return {
    start: firstSnapshotIndex === 0 ? 0 : getSnapshotOffset(firstSnapshotIndex - 0.5, scale),
    end: lastIndex === scale.snapshotCount - 1 ? scale.width : getSnapshotOffset(lastIndex + 0.5, scale),
  };
}

/** Returns the turns that have room for a label of `labelWidth` at their start. */
export function getLabelledTurns(
  turns: TurnSummary[],
  scale: ScrubberScale,
  labelWidth: number,
): { turn: number; offset: number }[] {
  const labels = [];
  let freeOffset = 0;
  for (const summary of turns) {
    const offset = getTurnExtent(summary, scale).start;
    if (offset < freeOffset || offset + labelWidth > scale.width) continue;
    labels.push({ turn: summary.turn, offset });
    freeOffset = offset + labelWidth;
  }
  return labels;
}
