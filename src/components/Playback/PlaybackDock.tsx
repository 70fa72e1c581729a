import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Common/Button';
import { IconButton } from '@/components/Common/IconButton';
import { layout } from '@/components/Common/layoutStyles';
import { ToolPanel } from '@/components/Inspection/ToolPanel';
import { DOCK_PANEL_HEIGHT } from '@/components/Workspace/DockPanel';
import type { BoardDocument } from '@/domain/board/types';
import { summarizeTurns } from '@/domain/timeline/turnSummaries';
import type { InspectedBoard } from '@/hooks/useInspectedBoard';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { formatTurnStep } from '@/i18n/formatText';
import type { PlaybackState } from '@/store/usePlaybackStore';

import { NoteButton } from './NoteButton';
import { Scrubber } from './Scrubber';
import { TransportControls } from './TransportControls';

/** On a short screen, Branch is an icon beside the note and not a row of its own. */
export function usePlaybackDockHeight(): number {
  return useIsShortScreen() ? 180 : 238;
}

interface Props {
  document: BoardDocument;
  playback: PlaybackState;
  inspectedBoard: InspectedBoard;
  onEditNote: () => void;
  onBranch: () => void;
}

export function PlaybackDock({ document, playback, inspectedBoard, onEditNote, onBranch }: Props): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const { snapshots } = document;
  const snapshot = snapshots[playback.snapshotIndex];
  const turns = summarizeTurns(snapshots);

  return (
    <>
      <View style={[layout.row, styles.noteRow]}>
        <View style={layout.fill}>
          <ToolPanel inspectedBoard={inspectedBoard}>
            <NoteButton note={snapshot.note} onPress={onEditNote} />
          </ToolPanel>
        </View>
        {isShortScreen && <IconButton label={t('playback.branch')} icon="source-branch" onPress={onBranch} />}
      </View>
      <Scrubber
        turns={turns}
        snapshotCount={snapshots.length}
        snapshotIndex={playback.snapshotIndex}
        currentTurn={snapshot.turn}
        valueText={formatTurnStep(snapshot, t)}
        onSeek={playback.seekSnapshot}
      />
      <TransportControls
        playback={playback}
        turns={turns}
        snapshotCount={snapshots.length}
        currentTurn={snapshot.turn}
      />
      {!isShortScreen && (
        <Button
          label={t('playback.branch')}
          icon="source-branch"
          variant="secondary"
          style={styles.branch}
          onPress={onBranch}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  noteRow: { height: DOCK_PANEL_HEIGHT },
  branch: { marginTop: 4 },
});
