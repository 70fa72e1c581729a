import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createCirclePath, createCrossPath, createLinePath } from '@/components/Board/svgPaths';
import { COLORS } from '@/constants/designTokens';
import type { TurnSummary } from '@/domain/timeline/turnSummaries';
import { getSnapshotOffset, getTurnExtent, type ScrubberScale } from '@/domain/view/scrubberScale';

export const TRACK_CENTER_Y = 29;

const MARK_CENTER_Y = 46;
const TRACK_THICKNESS = 6;
/** Narrower turns are drawn as square ticks, since round caps would run together. */
const MIN_ROUNDED_TURN_WIDTH = 16;

interface Props {
  turns: TurnSummary[];
  scale: ScrubberScale;
}

function TrackSvg({ width, children }: { width: number; children: ReactNode }): ReactNode {
  return (
    <View style={[styles.layer, { width }]}>
      <Svg width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}

/** One segment per turn. */
export function ScrubberTrack({ turns, scale, color }: Props & { color: string }): ReactNode {
  const isRounded = scale.width / turns.length >= MIN_ROUNDED_TURN_WIDTH;
  const inset = isRounded ? TRACK_THICKNESS / 2 + 1.5 : 0.4;
  const path = turns
    .map((summary) => getTurnExtent(summary, scale))
    .map(({ start, end }) =>
      createLinePath(
        [start + inset, Math.max(start + inset, end - inset)].map((x) => ({ x, y: TRACK_CENTER_Y })),
      ),
    )
    .join('');

  return (
    <TrackSvg width={scale.width}>
      <Path
        d={path}
        stroke={color}
        strokeWidth={TRACK_THICKNESS}
        strokeLinecap={isRounded ? 'round' : 'butt'}
      />
    </TrackSvg>
  );
}

/** A dot for each note and a cross for each loss. */
export function ScrubberMarks({ turns, scale }: Props): ReactNode {
  function listCenters(events: { snapshotIndex: number }[]): { x: number; y: number }[] {
    const offsets = new Set(
      events.map(({ snapshotIndex }) => Math.round(getSnapshotOffset(snapshotIndex, scale))),
    );
    return [...offsets].map((x) => ({ x, y: MARK_CENTER_Y }));
  }
  const notePath = listCenters(turns.flatMap((summary) => summary.notes))
    .map((center) => createCirclePath(center, 2.5))
    .join('');
  const lossPath = listCenters(turns.flatMap((summary) => summary.losses))
    .map((center) => createCrossPath(center, 4.5))
    .join('');

  return (
    <TrackSvg width={scale.width}>
      {lossPath !== '' && (
        <Path d={lossPath} stroke={COLORS.danger} strokeWidth={1.8} strokeLinecap="round" />
      )}
      {notePath !== '' && <Path d={notePath} fill={COLORS.objective} />}
    </TrackSvg>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', height: '100%' },
});
