import type { TFunction } from 'i18next';

import type { Unit } from '@/domain/board/types';
import { formatDistance, formatLength } from '@/domain/input/lengths';
import type { DisplayUnit } from '@/domain/preferences';
import { isOverlapping } from '@/domain/rules/overlap';
import { getEnemiesInRange } from '@/domain/rules/range';
import { getPinnedPath } from '@/domain/timeline/moves';
import { joinParts } from '@/i18n/formatText';

import type { PlayState } from './usePlayState';

function describeMove(
  { document, selectedMove }: PlayState,
  selectedUnit: Unit,
  unit: DisplayUnit,
  t: TFunction,
): string {
  const limit = formatLength(selectedUnit.moveIn, unit);
  if (selectedMove)
    return t('play.moved', {
      distance: formatDistance(selectedMove.distanceIn, unit, [selectedUnit.moveIn]),
      limit,
      unit,
    });
  return getPinnedPath(document, selectedUnit) ? t('units.moveValue', { limit, unit }) : t('play.placing');
}

export function describeUnitStatus(
  play: PlayState,
  selectedUnit: Unit,
  displayUnit: DisplayUnit,
  t: TFunction,
): string {
  if (selectedUnit.destroyed) return t('play.destroyed');
  const { units } = play.document;
  return joinParts(
    describeMove(play, selectedUnit, displayUnit, t),
    isOverlapping(selectedUnit, units)
      ? t('play.overlapping')
      : t('play.inRangeCount', { enemyCount: getEnemiesInRange(selectedUnit, units).length }),
  );
}
