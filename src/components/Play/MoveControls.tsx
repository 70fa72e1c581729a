import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MOVE_PAD_SIZE } from '@/components/Board/gestures/MovePad';
import { PillButton } from '@/components/Common/PillButton';
import { SPACING } from '@/constants/designTokens';
import { LIMITS } from '@/domain/board/limits';
import { isAtWaypointLimit, pinWaypoint, resetMove } from '@/domain/timeline/moves';
import { useServices } from '@/services/ServicesContext';
import { useToastStore } from '@/store/useToastStore';

import type { PlayState } from './usePlayState';

const ROW_WIDTH = 320;

interface Props {
  playState: PlayState;
}

/** Waypoint and Reset, on either side of the move pad, once the selected unit has moved. */
export function MoveControls({ playState }: Props): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  if (!playState.selectedMove || !playState.canHandleUnit) return null;
  const { unit } = playState.selectedMove;

  function addWaypoint(): void {
    if (isAtWaypointLimit(unit)) {
      showToast('warning', t('limits.waypointCount', LIMITS.waypointCount));
      return;
    }
    haptics.playFeedback('light');
    playState.applyEdit((document) => pinWaypoint(document, unit.id));
  }

  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <PillButton
          label={t('play.waypoint')}
          icon="map-marker-plus-outline"
          isStretched
          onPress={addWaypoint}
        />
      </View>
      <View style={styles.side}>
        <PillButton
          label={t('play.reset')}
          icon="restore"
          isStretched
          onPress={() => playState.applyEdit((document) => resetMove(document, unit.id))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: ROW_WIDTH,
    flexDirection: 'row',
    gap: MOVE_PAD_SIZE.width + 2 * SPACING.sm,
    pointerEvents: 'box-none',
  },
  side: { flex: 1, flexDirection: 'row' },
});
