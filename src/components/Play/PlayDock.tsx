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
  play: PlayState;
}

function SelectionPanel({ play }: Props): ReactNode {
  const { selectedUnit } = play.board.scene;
  if (selectedUnit) return <UnitPanel play={play} unit={selectedUnit} />;
  return play.selectedPiece ? (
    <PiecePanel play={play} piece={play.selectedPiece} />
  ) : (
    <IdlePanel play={play} />
  );
}

export function PlayDock({ play }: Props): ReactNode {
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
      <ToolPanel board={play.board}>
        <SelectionPanel play={play} />
      </ToolPanel>
      <ToolRow tools={[...getInspectionTools(play.board, ['move', 'sight', 'ruler'], t), checkMoveTool]} />
      <StepButtons play={play} />
    </>
  );
}
