import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/Common/IconTile';
import { DockPanel } from '@/components/Workspace/DockPanel';
import { COLORS } from '@/constants/designTokens';
import { findById } from '@/domain/board/lookup';
import type { Unit } from '@/domain/board/types';
import type { RulerEnd } from '@/domain/view/inspection';
import type { RulerOverlay } from '@/domain/view/scene';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import { formatDistanceWithUnit } from '@/i18n/formatText';

import { DistanceReadout } from './DistanceReadout';

interface Props {
  ruler: RulerOverlay | null;
  units: Unit[];
}

export function RulerPanel({ ruler, units }: Props): ReactNode {
  const { t } = useTranslation();
  const displayUnit = useDisplayUnit();
  const icon = <IconTile icon="ruler" color={COLORS.objective} />;
  const getEndName = (end: RulerEnd): string => findById(units, end.unitId)?.name ?? t('ruler.point');

  if (!ruler?.end)
    return (
      <DockPanel
        leading={icon}
        title={t(ruler ? 'ruler.chooseEnd' : 'ruler.chooseStart')}
        description={t('ruler.hint')}
      />
    );
  return (
    <DockPanel
      leading={icon}
      title={`${getEndName(ruler.start)} → ${getEndName(ruler.end)}`}
      description={t('ruler.method')}
    >
      <DistanceReadout
        label={t('ruler.distance')}
        value={formatDistanceWithUnit(ruler.distanceIn, displayUnit)}
      />
    </DockPanel>
  );
}
