import type { TFunction } from 'i18next';

import type { Unit } from '@/domain/board/types';
import type { DisplayUnit } from '@/domain/preferences';
import type { RecordedStep, StepChange } from '@/domain/timeline/stepChanges';
import {
  formatDialStep,
  formatDistanceWithUnit,
  formatUnitName,
  getPieceName,
  joinParts,
} from '@/i18n/formatText';

function describeChange(change: StepChange, units: Unit[], displayUnit: DisplayUnit, t: TFunction): string {
  if ('piece' in change) return t(`playback.changes.${change.kind}`, { name: getPieceName(change.piece, t) });

  const name = formatUnitName(change.unit, units);
  switch (change.kind) {
    case 'moved':
      return t('playback.changes.moved', {
        name,
        distance: formatDistanceWithUnit(change.distanceIn, displayUnit, [change.unit.moveIn]),
      });
    case 'dialSet':
      return t('playback.changes.dialSet', { name, dialStep: formatDialStep(change.dialStep) });
    default:
      return t(`playback.changes.${change.kind}`, { name });
  }
}

/** Returns the caption of the snapshot at `snapshotIndex`. */
export function describeStep(
  { changes, position }: RecordedStep,
  snapshotIndex: number,
  displayUnit: DisplayUnit,
  t: TFunction,
): string {
  if (snapshotIndex === 0) return t('playback.startingPosition');
  return (
    joinParts(...changes.map((change) => describeChange(change, position.units, displayUnit, t))) ||
    t('playback.noChanges')
  );
}
