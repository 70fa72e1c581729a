import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AdjustableView } from '@/components/Common/AdjustableView';
import { COLORS, RADII } from '@/constants/designTokens';
import type { TurnSummary } from '@/domain/timeline/turnSummaries';
import { getSnapshotAt, getSnapshotOffset } from '@/domain/view/scrubberScale';

import { ScrubberLabels } from './ScrubberLabels';
import { ScrubberMarks, ScrubberTrack, TRACK_CENTER_Y } from './ScrubberTrack';

const THUMB_SIZE = 22;

interface Props {
  turns: TurnSummary[];
  snapshotCount: number;
  snapshotIndex: number;
  currentTurn: number;
  valueText: string;
  onSeek: (snapshotIndex: number) => void;
}

export function Scrubber({
  turns,
  snapshotCount,
  snapshotIndex,
  currentTurn,
  valueText,
  onSeek,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  // React Compiler would recreate this with `snapshotIndex`, which would redraw the tracks on every seek.
  const scale = useMemo(() => ({ width, snapshotCount }), [width, snapshotCount]);
  const thumbOffset = getSnapshotOffset(snapshotIndex, scale);

  function seekToTouch({ x }: { x: number }): void {
    const index = getSnapshotAt(x, scale);
    if (index !== snapshotIndex) onSeek(index);
  }
  const gesture = Gesture.Pan()
    .withTestId('scrubber')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(seekToTouch)
    .onUpdate(seekToTouch);

  return (
    <AdjustableView
      label={t('playback.timeline')}
      valueText={valueText}
      style={styles.container}
      onAdjust={(change) => onSeek(snapshotIndex + change)}
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.surface}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <View style={styles.drawing}>
            <ScrubberLabels turns={turns} scale={scale} currentTurn={currentTurn} />
            <ScrubberTrack turns={turns} scale={scale} color={COLORS.borderStrong} />
            <View style={[styles.progress, { width: thumbOffset }]}>
              <ScrubberTrack turns={turns} scale={scale} color={COLORS.primary} />
            </View>
            <ScrubberMarks turns={turns} scale={scale} />
            <View style={[styles.thumb, { left: thumbOffset - THUMB_SIZE / 2 }]} />
          </View>
        </View>
      </GestureDetector>
    </AdjustableView>
  );
}

const styles = StyleSheet.create({
  container: { height: 52 },
  surface: { flex: 1 },
  drawing: { flex: 1, pointerEvents: 'none' },
  progress: { position: 'absolute', height: '100%', overflow: 'hidden' },
  thumb: {
    position: 'absolute',
    top: TRACK_CENTER_Y - THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 5,
    borderColor: COLORS.primary,
    backgroundColor: COLORS.text,
  },
});
