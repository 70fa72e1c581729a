import type { TFunction } from 'i18next';

import type { DisplayUnit } from '@/domain/preferences';
import type { RecordedStep, StepChange } from '@/domain/timeline/stepChanges';
import {
  formatDialStep,
  formatDistanceWithUnit,
  formatUnitName,
  getPieceName,
  joinParts,
} from '@/i18n/formatText';

function describeChange(change: StepChange, displayUnit: DisplayUnit, t: TFunction): string {
  switch (change.kind) {
    case 'moved':
      return t('playback.changes.moved', {
        distance: formatDistanceWithUnit(change.distanceIn, displayUnit, [change.unit.moveIn]),
      });
    case 'dialSet':
      return t('playback.changes.dialSet', { dialStep: formatDialStep(change.dialStep) });
    default:
      return t(`playback.changes.${change.kind}`);
  }
}

/** Returns the caption of the snapshot at `snapshotIndex`, with one clause for each unit or piece. */
export function describeStep(
  { changes, position }: RecordedStep,
  snapshotIndex: number,
  displayUnit: DisplayUnit,
  t: TFunction,
): string {
  if (snapshotIndex === 0) return t('playback.startingPosition');

  const subjects = changes.map((change) => ('piece' in change ? change.piece : change.unit));
  const clauses = [...new Set(subjects)].map((subject) =>
    t('playback.clause', {
      name: 'side' in subject ? formatUnitName(subject, position.units) : getPieceName(subject, t),
      changes: changes
        .filter((_, index) => subjects[index] === subject)
        .map((change) => describeChange(change, displayUnit, t))
        .join(t('common.listSeparator')),
    }),
  );
  return joinParts(...clauses) || t('playback.noChanges');
}
