import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardCanvas } from '@/components/Board/BoardCanvas';
import { useBoardView } from '@/components/Board/useBoardView';
import { ConfirmDialog } from '@/components/Common/ConfirmDialog';
import { IconButton } from '@/components/Common/IconButton';
import { StatusChip } from '@/components/Common/StatusChip';
import { NoteSheet } from '@/components/Forms/NoteSheet';
import { AnalysisOverlay } from '@/components/Inspection/AnalysisOverlay';
import {
  AnalysisSheets,
  getAnalysisMenuItems,
  type AnalysisSheetName,
} from '@/components/Inspection/AnalysisSheets';
import { createInspectionInteraction } from '@/components/Inspection/inspectionInteraction';
import { getInspectionTools } from '@/components/Inspection/inspectionTools';
import { BoardCaption } from '@/components/Workspace/BoardCaption';
import { BoardHeader } from '@/components/Workspace/BoardHeader';
import { BoardLayout } from '@/components/Workspace/BoardLayout';
import { BoardToolbar } from '@/components/Workspace/BoardToolbar';
import { UNCONSTRAINED } from '@/domain/geometry/snapping';
import { setSnapshotNote } from '@/domain/timeline/notes';
import { useBranching } from '@/hooks/useBranching';
import type { DocumentEditor } from '@/hooks/useDocumentEditor';
import { useInspectedBoard } from '@/hooks/useInspectedBoard';
import { formatTurnStep } from '@/i18n/formatText';
import { usePreferencesStore } from '@/store/usePreferencesStore';

import { describeStep } from './describeStep';
import { PlaybackDock, usePlaybackDockHeight } from './PlaybackDock';
import { usePlayback } from './usePlayback';

type SheetName = AnalysisSheetName | 'note' | 'branchOffer';

interface Props {
  editor: DocumentEditor;
  initialIndex: number;
}

export function PlaybackBoard({ editor, initialIndex }: Props): ReactNode {
  const { t } = useTranslation();
  const { document } = editor;
  const preferences = usePreferencesStore((state) => state.preferences);
  const view = useBoardView(document.board);
  const { playback, step, moveAnimation } = usePlayback(document, initialIndex);
  const { snapshotIndex } = playback;
  const snapshot = document.snapshots[snapshotIndex];
  const inspectedBoard = useInspectedBoard(step.position, step.moves, snapshot);
  const branchAt = useBranching(document);
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheet(null);

  function openSheet(name: SheetName): void {
    playback.pausePlayback();
    setSheet(name);
  }

  function createBranch(): void {
    closeSheet();
    branchAt(snapshotIndex);
  }

  const interaction = createInspectionInteraction(inspectedBoard, view, preferences, (unit) => ({
    origin: unit,
    constraint: UNCONSTRAINED,
    onDrop: () => openSheet('branchOffer'),
  }));

  return (
    <BoardLayout
      view={view}
      dockHeight={usePlaybackDockHeight()}
      header={
        <BoardHeader
          title={document.board.name}
          counters={formatTurnStep(snapshot, t)}
          exportView={{ scene: inspectedBoard.scene, visibleArea: view.visibleArea, snapshotIndex }}
          leadingItems={getAnalysisMenuItems(inspectedBoard, openSheet, t)}
        >
          <StatusChip label={t('playback.readOnly')} />
        </BoardHeader>
      }
      canvas={
        <BoardCanvas
          view={view}
          scene={inspectedBoard.scene}
          preferences={preferences}
          moveAnimation={moveAnimation}
          interaction={interaction}
        />
      }
      topOverlay={
        <AnalysisOverlay inspectedBoard={inspectedBoard} onOpenReport={() => openSheet('report')} />
      }
      bottomOverlay={<BoardCaption text={describeStep(step, snapshotIndex, preferences.displayUnit, t)} />}
      toolbar={
        <BoardToolbar view={view} scene={inspectedBoard.scene} onPressUnit={inspectedBoard.pressUnit}>
          {getInspectionTools(inspectedBoard, ['sight'], t).map((tool) => (
            <IconButton key={tool.label} {...tool} />
          ))}
        </BoardToolbar>
      }
    >
      <PlaybackDock
        document={document}
        playback={playback}
        inspectedBoard={inspectedBoard}
        onEditNote={() => openSheet('note')}
        onBranch={createBranch}
      />
      <AnalysisSheets sheet={sheet} inspectedBoard={inspectedBoard} view={view} onClose={closeSheet} />
      {sheet === 'note' && (
        <NoteSheet
          turnStep={snapshot}
          note={snapshot.note}
          onSave={(note) => editor.applyEdit((current) => setSnapshotNote(current, snapshot.id, note))}
          onClose={closeSheet}
        />
      )}
      {sheet === 'branchOffer' && (
        <ConfirmDialog
          title={t('playback.offerTitle')}
          message={t('playback.offerMessage')}
          confirmLabel={t('playback.branch')}
          isDestructive={false}
          onConfirm={createBranch}
          onCancel={closeSheet}
        />
      )}
    </BoardLayout>
  );
}
