import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardCanvas } from '@/components/Board/BoardCanvas';
import { FacingHandle } from '@/components/Board/layers/FacingHandle';
import type { BoardView } from '@/components/Board/useBoardView';
import type { MenuItem } from '@/components/Common/MenuSheet';
import { PillButton } from '@/components/Common/PillButton';
import { BoardCaption } from '@/components/Workspace/BoardCaption';
import { BoardLayout } from '@/components/Workspace/BoardLayout';
import { BoardToolbar } from '@/components/Workspace/BoardToolbar';
import { EditorHeader } from '@/components/Workspace/EditorHeader';
import { HistoryButtons } from '@/components/Workspace/HistoryButtons';
import { getShapes } from '@/domain/board/shapes';
import { removeVertex } from '@/domain/geometry/handles';
import { hasRecordedStep } from '@/domain/timeline/turnStep';
import { createPlainScene } from '@/domain/view/scene';
import type { DocumentEditor } from '@/hooks/useDocumentEditor';
import { joinParts } from '@/i18n/formatText';
import { usePreferencesStore } from '@/store/usePreferencesStore';

import { DataDock } from './DataDock';
import { createDataInteraction } from './dataInteraction';
import { DataSheets } from './DataSheets';
import { DeleteUnitDialog } from './DeleteUnitDialog';
import { EdgeGuides, toBaseOutline } from './EdgeGuides';
import { PolygonDraftLayer } from './PolygonDraftLayer';
import { ShapeHandles } from './ShapeHandles';
import { useDataState, type PolygonDraft } from './useDataState';
import { useShapeCommands } from './useShapeCommands';

interface Props {
  editor: DocumentEditor;
  view: BoardView;
}

export function DataMode({ editor, view }: Props): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferencesStore((state) => state.preferences);
  const dataState = useDataState(editor);
  const commands = useShapeCommands(dataState, view);
  const { document, selectedUnit, selectedShape, selectedVertexIndex, polygonDraft, setSheet } = dataState;
  const scene = { ...createPlainScene(document), selectedUnit: selectedUnit ?? null };
  const counters = joinParts(
    t('editor.terrainCount', { pieceCount: document.terrain.length }),
    t('units.count', { count: document.units.length }),
  );
  const disabledReason = getShapes(document).length === 0 ? t('editor.noShapes') : undefined;
  const menuItems: MenuItem[] = [
    {
      label: t('symmetry.boardTitle'),
      icon: 'flip-horizontal',
      disabledReason,
      onPress: () => setSheet('boardSymmetry'),
    },
    {
      label: t('editor.shapeList'),
      icon: 'format-list-bulleted',
      disabledReason,
      onPress: () => setSheet('shapeList'),
    },
  ];

  /** While a polygon is being tapped out, Undo takes back its corners and not an earlier edit. */
  function getDraftHistory(draft: PolygonDraft): DocumentEditor {
    const undoEdit = (): void => dataState.setPolygonDraft({ ...draft, points: draft.points.slice(0, -1) });
    return { ...editor, canUndo: draft.points.length > 0, canRedo: false, undoEdit };
  }

  function removeSelectedVertex(): void {
    if (!selectedShape || selectedVertexIndex === undefined) return;
    commands.setGeometry(selectedShape, removeVertex(selectedShape.geometry, selectedVertexIndex));
    dataState.setSelection({ id: selectedShape.id });
  }

  return (
    <BoardLayout
      view={view}
      header={
        <EditorHeader
          mode="data"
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
          interaction={createDataInteraction(dataState, commands, view, preferences.snapStepIn)}
        >
          {polygonDraft && <PolygonDraftLayer points={polygonDraft.points} />}
          {selectedShape && (
            <ShapeHandles
              geometry={selectedShape.geometry}
              position={document}
              selectedVertexIndex={selectedVertexIndex}
            />
          )}
          {selectedUnit && <EdgeGuides outline={toBaseOutline(selectedUnit)} position={document} />}
          {selectedUnit && <FacingHandle unit={selectedUnit} />}
        </BoardCanvas>
      }
      bottomOverlay={
        selectedVertexIndex === undefined ? (
          hasRecordedStep(document) && <BoardCaption text={t('editor.notVersioned')} />
        ) : (
          <PillButton
            label={t('editor.removeVertex')}
            icon="vector-point-minus"
            onPress={removeSelectedVertex}
          />
        )
      }
      toolbar={
        <BoardToolbar view={view} scene={scene} onPressUnit={dataState.openUnitSheet}>
          <HistoryButtons editor={polygonDraft ? getDraftHistory(polygonDraft) : editor} />
        </BoardToolbar>
      }
    >
      <DataDock dataState={dataState} commands={commands} />
      <DataSheets dataState={dataState} commands={commands} view={view} />
      {selectedUnit && dataState.isConfirmingDeletion && (
        <DeleteUnitDialog dataState={dataState} unit={selectedUnit} />
      )}
    </BoardLayout>
  );
}
