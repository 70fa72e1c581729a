import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { Button } from '@/components/Common/Button';
import { IconButton } from '@/components/Common/IconButton';
import { layout } from '@/components/Common/layoutStyles';
import { Sheet } from '@/components/Common/Sheet';
import type { Unit } from '@/domain/board/types';
import { moveUnit, setUnitFacing } from '@/domain/board/unitEdits';
import { offsetByBearing } from '@/domain/geometry/point';
import { formatLength } from '@/domain/input/lengths';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatUnitName, formatUnitPosition, joinParts } from '@/i18n/formatText';
import { usePreferencesStore } from '@/store/usePreferencesStore';

import { describeUnitStatus } from './describeUnitStatus';
import type { PlayState } from './usePlayState';

const DEFAULT_STEP_IN = 1;
const DIRECTIONS = [
  { name: 'left', bearingDeg: 270 },
  { name: 'up', bearingDeg: 0 },
  { name: 'down', bearingDeg: 180 },
  { name: 'right', bearingDeg: 90 },
] as const;
const ROTATIONS = [
  { name: 'left', angleDeg: -45 },
  { name: 'right', angleDeg: 45 },
] as const;

interface Props {
  playState: PlayState;
  unit: Unit;
  onClose: () => void;
}

/** Moves and turns a unit in fixed steps, which also makes moving possible with a screen reader. */
export function NudgeSheet({ playState, unit, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { displayUnit, snapStepIn } = usePreferencesStore((state) => state.preferences);
  const stepIn = snapStepIn || DEFAULT_STEP_IN;
  const distance = `${formatLength(stepIn, displayUnit)} ${displayUnit}`;
  const status = [
    formatUnitPosition(formatUnitName(unit, playState.document.units), unit, displayUnit, t),
    describeUnitStatus(playState, unit, displayUnit, t),
  ].join('\n');
  useAnnouncement(joinParts(status, `${unit.facingDeg}°`));

  return (
    <Sheet
      title={t('nudge.title')}
      subtitle={status}
      dimsBackground={false}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <View style={styles.buttons}>
        {DIRECTIONS.map(({ name, bearingDeg }) => (
          <IconButton
            key={name}
            label={t(`nudge.move.${name}`, { distance })}
            icon={`arrow-${name}`}
            onPress={() =>
              playState.applyEdit((document) =>
                moveUnit(document, unit.id, offsetByBearing(unit, bearingDeg, stepIn)),
              )
            }
          />
        ))}
        {ROTATIONS.map(({ name, angleDeg }) => (
          <IconButton
            key={name}
            label={t(`nudge.turn.${name}`)}
            icon={`rotate-${name}`}
            onPress={() =>
              playState.applyEdit((document) => setUnitFacing(document, unit.id, unit.facingDeg + angleDeg))
            }
          />
        ))}
      </View>
      <AppText variant="caption" style={layout.centeredText}>
        {t('nudge.hint', { distance })}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
