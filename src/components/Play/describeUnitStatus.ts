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
  displayUnit: DisplayUnit,
  t: TFunction,
): string {
  const limit = formatLength(selectedUnit.moveIn, displayUnit);
  if (selectedMove)
    return t('play.moved', {
      distance: formatDistance(selectedMove.distanceIn, displayUnit, [selectedUnit.moveIn]),
      limit,
      unit: displayUnit,
    });
  return getPinnedPath(document, selectedUnit)
    ? t('units.moveValue', { limit, unit: displayUnit })
    : t('play.placing');
}

export function describeUnitStatus(
  playState: PlayState,
  selectedUnit: Unit,
  displayUnit: DisplayUnit,
  t: TFunction,
): string {
  if (selectedUnit.destroyed) return t('play.destroyed');
  const { units } = playState.document;
  return joinParts(
    describeMove(playState, selectedUnit, displayUnit, t),
    isOverlapping(selectedUnit, units)
      ? t('play.overlapping')
      : t('play.inRangeCount', { enemyCount: getEnemiesInRange(selectedUnit, units).length }),
  );
}
