import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/Common/IconTile';
import { ProgressBar } from '@/components/Common/ProgressBar';
import { SegmentedControl, type ChoiceOption } from '@/components/Common/SegmentedControl';
import { DockPanel } from '@/components/Workspace/DockPanel';
import type { ThreatMode } from '@/domain/analysis/threatMap';
import { getEnemies } from '@/domain/board/lookup';
import type { Unit } from '@/domain/board/types';
import type { InspectedBoard } from '@/hooks/useInspectedBoard';

import { ThreatLegend } from './ThreatLegend';

function describeThreatCount(enemies: Unit[] | null, t: TFunction): string {
  if (!enemies) return t('threat.computing');
  return enemies.length === 0 ? t('threat.safe') : t('threat.enemyCount', { count: enemies.length });
}

interface Props {
  inspectedBoard: InspectedBoard;
}

export function ThreatPanel({ inspectedBoard }: Props): ReactNode {
  const { t } = useTranslation();
  const { selectedUnit, position } = inspectedBoard.scene;
  const { threateningEnemies, progress } = inspectedBoard.threat;
  const icon = <IconTile icon="radar" />;
  const modeOptions: ChoiceOption<ThreatMode>[] = [
    { value: 'now', label: t('threat.now') },
    { value: 'afterMove', label: t('threat.afterMove') },
  ];

  if (!selectedUnit || selectedUnit.destroyed) {
    return (
      <DockPanel
        leading={icon}
        title={t('threat.chooseUnit')}
        description={t(selectedUnit ? 'threat.destroyedHint' : 'threat.chooseUnitHint')}
      />
    );
  }
  if (getEnemies(selectedUnit, position.units).length === 0) {
    return <DockPanel leading={icon} title={t('threat.noEnemies')} description={t('threat.noEnemiesHint')} />;
  }
  return (
    <DockPanel
      title={describeThreatCount(threateningEnemies, t)}
      description={
        progress === null ? (
          <ThreatLegend />
        ) : (
          <ProgressBar label={t('threat.computing')} progress={progress} />
        )
      }
    >
      <SegmentedControl
        label={t('threat.map')}
        options={modeOptions}
        value={inspectedBoard.inspection.threatMode}
        isContentSized
        onChange={(threatMode) => inspectedBoard.updateInspection({ threatMode })}
      />
    </DockPanel>
  );
}
