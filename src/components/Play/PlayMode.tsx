import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardCanvas } from '@/components/Board/BoardCanvas';
import { FacingHandle } from '@/components/Board/layers/FacingHandle';
import { ShapeOutline } from '@/components/Board/layers/ShapeOutline';
import type { BoardView } from '@/components/Board/useBoardView';
import { AnalysisOverlay } from '@/components/Inspection/AnalysisOverlay';
import { AnalysisSheets, getAnalysisMenuItems } from '@/components/Inspection/AnalysisSheets';
import { BoardLayout } from '@/components/Workspace/BoardLayout';
import { BoardToolbar } from '@/components/Workspace/BoardToolbar';
import { EditorHeader } from '@/components/Workspace/EditorHeader';
import { HistoryButtons } from '@/components/Workspace/HistoryButtons';
import { COLORS } from '@/constants/designTokens';
import { getCurrentTurnStep } from '@/domain/timeline/turnStep';
import type { DocumentEditor } from '@/hooks/useDocumentEditor';
import { formatTurnStep } from '@/i18n/formatText';
import { usePreferencesStore } from '@/store/usePreferencesStore';

import { MoveControls } from './MoveControls';
import { getPlayActions } from './playActions';
import { PlayDock } from './PlayDock';
import { createPlayInteraction } from './playInteraction';
import { PlaySheets } from './PlaySheets';
import { usePlayState } from './usePlayState';

interface Props {
  editor: DocumentEditor;
  view: BoardView;
}

export function PlayMode({ editor, view }: Props): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferencesStore((state) => state.preferences);
  const playState = usePlayState(editor);
  const { inspectedBoard, selectedPiece, sheet, setSheet } = playState;
  const { scene } = inspectedBoard;
  const counters = formatTurnStep(getCurrentTurnStep(editor.document.board), t);
  const menuItems = [...getPlayActions(playState, t), ...getAnalysisMenuItems(inspectedBoard, setSheet, t)];

  return (
    <BoardLayout
      view={view}
      header={
        <EditorHeader
          mode="play"
          counters={counters}
          editor={editor}
          view={view}
          scene={scene}
          menuItems={menuItems}
        />
      }
      canvas={
        <BoardCanvas
          view={view}
          scene={scene}
          preferences={preferences}
          interaction={createPlayInteraction(playState, view, preferences, t)}
        >
          {selectedPiece && <ShapeOutline geometry={selectedPiece} color={COLORS.primary} />}
          {scene.selectedUnit && playState.canHandleUnit && <FacingHandle unit={scene.selectedUnit} />}
        </BoardCanvas>
      }
      topOverlay={<AnalysisOverlay inspectedBoard={inspectedBoard} onOpenReport={() => setSheet('report')} />}
      bottomOverlay={<MoveControls playState={playState} />}
      toolbar={
        <BoardToolbar view={view} scene={scene} onPressUnit={inspectedBoard.pressUnit}>
          <HistoryButtons editor={editor} />
        </BoardToolbar>
      }
    >
      <PlayDock playState={playState} />
      <PlaySheets playState={playState} />
      <AnalysisSheets
        sheet={sheet}
        inspectedBoard={inspectedBoard}
        view={view}
        onClose={() => setSheet(null)}
      />
    </BoardLayout>
  );
}
