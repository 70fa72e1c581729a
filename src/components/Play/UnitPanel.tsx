import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Common/Button';
import { IconButton } from '@/components/Common/IconButton';
import { StatusChip } from '@/components/Common/StatusChip';
import { DockPanel } from '@/components/Workspace/DockPanel';
import { COLORS, SIDE_COLORS } from '@/constants/designTokens';
import type { Unit } from '@/domain/board/types';
import { getUnitBadge } from '@/domain/board/unitBadges';
import { setUnitDestroyed } from '@/domain/board/unitEdits';
import { useDisplayUnit } from '@/hooks/useDisplayUnit';
import { useServices } from '@/services/ServicesContext';

import { describeUnitStatus } from './describeUnitStatus';
import type { PlayState } from './usePlayState';

interface Props {
  playState: PlayState;
  unit: Unit;
}

export function UnitPanel({ playState, unit }: Props): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const status = describeUnitStatus(playState, unit, useDisplayUnit(), t);
  const badge = (
    <StatusChip label={getUnitBadge(unit, playState.document.units)} color={SIDE_COLORS[unit.side]} />
  );

  function toggleDestroyed(): void {
    haptics.playFeedback(unit.destroyed ? 'success' : 'warning');
    playState.applyEdit((document) => setUnitDestroyed(document, unit.id, !unit.destroyed));
  }

  const actions = unit.destroyed ? (
    <Button label={t('play.restore')} icon="backup-restore" variant="secondary" onPress={toggleDestroyed} />
  ) : (
    <>
      <IconButton
        label={t('play.destroy')}
        icon="skull-outline"
        color={COLORS.textMuted}
        onPress={toggleDestroyed}
      />
      {unit.pilotId !== null && (
        <Button
          label={t('play.plan')}
          icon="knob"
          variant="accent"
          onPress={() => playState.setSheet('dial')}
        />
      )}
    </>
  );

  return (
    <DockPanel title={unit.name} badge={badge} description={status}>
      {!playState.isReadOnly && actions}
    </DockPanel>
  );
}
