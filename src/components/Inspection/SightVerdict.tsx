import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Common/Icon';
import { IconTile } from '@/components/Common/IconTile';
import { DockPanel } from '@/components/Workspace/DockPanel';
import { SIGHT_COLORS } from '@/constants/designTokens';
import type { TerrainPiece, Unit } from '@/domain/board/types';
import type { SightStatus } from '@/domain/rules/lineOfSight';
import { getMatchingBands, measureEdgeDistance } from '@/domain/rules/range';
import type { SightLine } from '@/domain/view/scene';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import { formatBlockerNames, formatDistanceWithUnit, joinParts } from '@/i18n/formatText';

import { DistanceReadout } from './DistanceReadout';

const STATUS_ICONS: Record<SightStatus, IconName> = {
  clear: 'eye-check-outline',
  partial: 'eye-minus-outline',
  blocked: 'eye-off-outline',
};

function describeRange(source: Unit, target: Unit, t: TFunction): string {
  if (source.destroyed || target.destroyed) return t('play.destroyed');
  const bands = getMatchingBands(source, target);
  if (bands.length === 0) return t('sight.outOfRange');
  const labels = bands.map((band) => band.label).filter(Boolean);
  return labels.length > 0
    ? t('sight.inBands', { bands: labels.join(t('common.listSeparator')) })
    : t('sight.inRange');
}

interface Props {
  source: Unit;
  line: SightLine;
  terrain: TerrainPiece[];
}

export function SightVerdict({ source, line, terrain }: Props): ReactNode {
  const { t } = useTranslation();
  const displayUnit = useDisplayUnit();
  const { status, target, blockerIds, blockedSegmentCount } = line;
  const verdict = t(`sight.verdicts.${status}`, { names: formatBlockerNames(blockerIds, terrain, t) });
  const bandLimitsIn = source.ranges.flatMap((band) => [band.minIn, band.maxIn]);
  const range = formatDistanceWithUnit(measureEdgeDistance(source, target), displayUnit, bandLimitsIn);

  const description = joinParts(
    describeRange(source, target, t),
    blockedSegmentCount > 0 && t('sight.lineCount', { blockedCount: blockedSegmentCount }),
  );
  useAnnouncement(
    t('sight.announcement', { source: source.name, target: target.name, verdict, range, description }),
  );

  return (
    <DockPanel
      leading={<IconTile icon={STATUS_ICONS[status]} color={SIGHT_COLORS[status]} />}
      title={verdict}
      description={description}
    >
      <DistanceReadout label={t('sight.range')} value={range} />
    </DockPanel>
  );
}
