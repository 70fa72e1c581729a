import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Common/Button';
import { layout } from '@/components/Common/layoutStyles';
import type { DocumentEdit } from '@/domain/board/types';
import { endStep, endTurn } from '@/domain/timeline/recordStep';
import { canEndStep, getCurrentTurnStep } from '@/domain/timeline/turnStep';
import { formatTurnStep } from '@/i18n/formatText';
import { useServices } from '@/services/ServicesContext';

import type { PlayState } from './usePlayState';

interface Props {
  playState: PlayState;
}

export function StepButtons({ playState }: Props): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { inspectedBoard, isReadOnly } = playState;
  const endTurnReason = isReadOnly ? t('play.gameOver') : undefined;
  const endStepReason = canEndStep(playState.document) ? undefined : (endTurnReason ?? t('play.lastStep'));

  function recordStep(edit: DocumentEdit): void {
    haptics.playFeedback('medium');
    const document = playState.applyEdit(edit);
    AccessibilityInfo.announceForAccessibility(formatTurnStep(getCurrentTurnStep(document.board), t));
    // The threat map belongs to the selected unit, so that selection outlasts the step.
    if (!inspectedBoard.inspection.isThreatShown) inspectedBoard.updateInspection({ selectedId: null });
  }

  return (
    <View style={[layout.row, styles.row]}>
      <Button
        label={t('play.endTurn')}
        caption={endTurnReason}
        icon="flag-checkered"
        variant="secondary"
        isDisabled={isReadOnly}
        style={styles.endTurn}
        onPress={() => recordStep(endTurn)}
      />
      <Button
        label={t('play.endStep')}
        caption={endStepReason}
        icon="check"
        isDisabled={endStepReason !== undefined}
        style={styles.endStep}
        onPress={() => recordStep(endStep)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: 2 },
  endTurn: { flex: 5, paddingHorizontal: 0 },
  endStep: { flex: 6, paddingHorizontal: 0 },
});
