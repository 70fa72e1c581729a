import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getInspectionTools } from '@/components/Inspection/inspectionTools';
import { ToolPanel } from '@/components/Inspection/ToolPanel';
import { ToolRow, type Tool } from '@/components/Workspace/ToolRow';
import { usePreferencesStore } from '@/store/usePreferencesStore';

import { IdlePanel } from './IdlePanel';
import { PiecePanel } from './PiecePanel';
import { StepButtons } from './StepButtons';
import { UnitPanel } from './UnitPanel';
import type { PlayState } from './usePlayState';

interface Props {
  playState: PlayState;
}

function SelectionPanel({ playState }: Props): ReactNode {
  const { selectedUnit } = playState.inspectedBoard.scene;
  if (selectedUnit) return <UnitPanel playState={playState} unit={selectedUnit} />;
  return playState.selectedPiece ? (
    <PiecePanel playState={playState} piece={playState.selectedPiece} />
  ) : (
    <IdlePanel playState={playState} />
  );
}

export function PlayDock({ playState }: Props): ReactNode {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferencesStore((state) => state);
  const checkMoveTool: Tool = {
    label: t('tools.checkMove'),
    icon: 'map-marker-check-outline',
    isActive: preferences.checkMove,
    onPress: () => updatePreferences({ checkMove: !preferences.checkMove }),
  };

  return (
    <>
      <ToolPanel inspectedBoard={playState.inspectedBoard}>
        <SelectionPanel playState={playState} />
      </ToolPanel>
      <ToolRow
        tools={[
          ...getInspectionTools(playState.inspectedBoard, ['move', 'sight', 'ruler'], t),
          checkMoveTool,
        ]}
      />
      <StepButtons playState={playState} />
    </>
  );
}
