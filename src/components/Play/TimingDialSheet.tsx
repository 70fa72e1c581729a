import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UnitGlyph } from '@/components/Board/UnitGlyph';
import { AppText } from '@/components/Common/AppText';
import { Button } from '@/components/Common/Button';
import { layout } from '@/components/Common/layoutStyles';
import { Sheet } from '@/components/Common/Sheet';
import { SPACING } from '@/constants/designTokens';
import { setDialIndex } from '@/domain/board/pilotEdits';
import type { Pilot, Unit } from '@/domain/board/types';
import { getUnitBadge } from '@/domain/board/unitBadges';
import { getCurrentTurnStep } from '@/domain/timeline/turnStep';

import { TimingDial } from './TimingDial';
import type { PlayState } from './usePlayState';

interface Props {
  playState: PlayState;
  unit: Unit;
  pilot: Pilot;
  onClose: () => void;
}

export function TimingDialSheet({ playState, unit, pilot, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('dial.title')}
      subtitle={t('dial.subtitle', { unit: unit.name, pilot: pilot.name })}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      isScrollable={false}
      onClose={onClose}
    >
      <View style={styles.content}>
        <TimingDial
          steps={pilot.dialSteps}
          currentIndex={pilot.currentDialIndex}
          onChange={(index) => playState.applyEdit((document) => setDialIndex(document, pilot.id, index))}
        >
          <UnitGlyph unit={unit} badge={getUnitBadge(unit, playState.document.units)} size={88} />
        </TimingDial>
        <AppText variant="caption" style={layout.centeredText}>
          {t('dial.hint', getCurrentTurnStep(playState.document.board))}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
