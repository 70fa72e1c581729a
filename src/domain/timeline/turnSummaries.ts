import type { Snapshot } from '../board/types';

export interface TurnSummary {
  turn: number;
  firstSnapshotIndex: number;
  snapshotCount: number;
  /** `snapshotCount` less the deployment. */
  stepCount: number;
  notes: { snapshotIndex: number; text: string }[];
  losses: { snapshotIndex: number; unitId: string }[];
}

/** Groups `snapshots` by turn, with the notes written and the units destroyed in each. */
export function summarizeTurns(snapshots: Snapshot[]): TurnSummary[] {
  const summaries: TurnSummary[] = [];
  const destroyedUnitIds = new Set<string>();

  snapshots.forEach(({ turn, step, note, units }, snapshotIndex) => {
    if (summaries.at(-1)?.turn !== turn) {
      summaries.push({
        turn,
        firstSnapshotIndex: snapshotIndex,
        snapshotCount: 0,
        stepCount: 0,
        notes: [],
        losses: [],
      });
    }
    const summary = summaries[summaries.length - 1];
    summary.snapshotCount += 1;
    if (step > 0) summary.stepCount += 1;
    if (note) summary.notes.push({ snapshotIndex, text: note });

    for (const { unitId, destroyed } of units) {
      if (destroyed && !destroyedUnitIds.has(unitId)) summary.losses.push({ snapshotIndex, unitId });
      if (destroyed) destroyedUnitIds.add(unitId);
      else destroyedUnitIds.delete(unitId);
    }
  });
  return summaries;
}

/** Returns the index of the turn's first step, or of the deployment while the turn has no step. */
export function getFirstStepIndex({ firstSnapshotIndex, snapshotCount, stepCount }: TurnSummary): number {
  return firstSnapshotIndex + snapshotCount - Math.max(1, stepCount);
}
