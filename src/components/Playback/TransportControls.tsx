import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { Icon } from '@/components/Common/Icon';
import { IconButton } from '@/components/Common/IconButton';
import { Touchable } from '@/components/Common/Touchable';
import { COLORS, RADII } from '@/constants/designTokens';
import { getFirstStepIndex, type TurnSummary } from '@/domain/timeline/turnSummaries';
import type { PlaybackState } from '@/store/usePlaybackStore';

import { TurnPickerSheet } from './TurnPickerSheet';

interface Props {
  playback: PlaybackState;
  turns: TurnSummary[];
  snapshotCount: number;
  currentTurn: number;
}

export function TransportControls({ playback, turns, snapshotCount, currentTurn }: Props): ReactNode {
  const { t } = useTranslation();
  const { snapshotIndex, isPlaying, speed, seekSnapshot } = playback;
  const [isChoosingTurn, setIsChoosingTurn] = useState(false);

  const turnNumbers = turns.map(({ turn }) => turn);
  const jumpToTurn = (turn: number): void =>
    seekSnapshot(getFirstStepIndex(turns[turnNumbers.indexOf(turn)]));

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t('playback.speed', { speed })}
        style={styles.sideButton}
        onPress={playback.cycleSpeed}
      >
        <AppText variant="figure">{`${speed}×`}</AppText>
      </Touchable>
      <IconButton
        label={t('playback.stepBack')}
        icon="skip-previous"
        variant="plain"
        isDisabled={snapshotIndex === 0}
        onPress={() => seekSnapshot(snapshotIndex - 1)}
      />
      <Touchable
        aria-label={t(isPlaying ? 'playback.pause' : 'playback.play')}
        style={styles.playButton}
        onPress={isPlaying ? playback.pausePlayback : playback.startPlayback}
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={32} color={COLORS.background} />
      </Touchable>
      <IconButton
        label={t('playback.stepForward')}
        icon="skip-next"
        variant="plain"
        isDisabled={snapshotIndex === snapshotCount - 1}
        onPress={() => seekSnapshot(snapshotIndex + 1)}
      />
      <Touchable
        aria-label={t('playback.jumpToTurn')}
        style={styles.sideButton}
        onPress={() => setIsChoosingTurn(true)}
      >
        <AppText variant="control">{t('playback.turn')}</AppText>
        <Icon name="menu-down" size={18} />
      </Touchable>
      {isChoosingTurn && (
        <TurnPickerSheet
          title={t('playback.jumpToTurn')}
          turns={turnNumbers}
          selectedTurn={currentTurn}
          onPick={jumpToTurn}
          onClose={() => setIsChoosingTurn(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  sideButton: {
    width: 76,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
  },
  playButton: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.primary,
  },
});
