import { memo, useId, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { UnitGlyph } from '@/components/Board/UnitGlyph';
import { Touchable } from '@/components/Common/Touchable';
import { COLORS, RADII, SIZES } from '@/constants/designTokens';
import { getSideUnits } from '@/domain/board/addUnits';
import { getById } from '@/domain/board/lookup';
import { SIDES, type BoardPosition, type Unit } from '@/domain/board/types';
import { getUnitBadge } from '@/domain/board/unitBadges';
import { useLatestCallback } from '@/hooks/useLatestCallback';

const FADE_WIDTH = 36;

/** Fades the end of the strip, to show that it scrolls. */
function EndFade(): ReactNode {
  const gradientId = useId();
  return (
    <View style={styles.fade}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={COLORS.background} stopOpacity={0} />
            <Stop offset={1} stopColor={COLORS.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** No `Unit`, so that `memo` skips a button whose unit has only moved. */
interface UnitButtonProps extends Pick<Unit, 'id' | 'name' | 'type' | 'side' | 'destroyed'> {
  badge: string;
  isSelected: boolean;
  onPress: (unitId: string) => void;
}

const UnitButton = memo(function UnitButton(props: UnitButtonProps): ReactNode {
  const { id, name, badge, isSelected, onPress, ...appearance } = props;
  return (
    <Touchable aria-label={`${name} ${badge}`} aria-selected={isSelected} onPress={() => onPress(id)}>
      <UnitGlyph unit={appearance} badge={badge} isSelected={isSelected} />
    </Touchable>
  );
});

interface Props {
  position: BoardPosition;
  selectedUnitId: string | undefined;
  onPressUnit: (unit: Unit) => void;
}

export function UnitStrip({ position, selectedUnitId, onPressUnit }: Props): ReactNode {
  const pressUnit = useLatestCallback((unitId: string) => onPressUnit(getById(position.units, unitId)));

  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.units}
      >
        {SIDES.flatMap((side) => getSideUnits(position, side)).map((unit) => {
          const { id, name, type, side, destroyed } = unit;
          return (
            <UnitButton
              key={id}
              {...{ id, name, type, side, destroyed }}
              badge={getUnitBadge(unit, position.units)}
              isSelected={id === selectedUnitId}
              onPress={pressUnit}
            />
          );
        })}
      </ScrollView>
      <EndFade />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    height: SIZES.touchTarget,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: COLORS.background,
  },
  units: { paddingRight: FADE_WIDTH / 2 },
  fade: { position: 'absolute', top: 0, right: 0, bottom: 0, width: FADE_WIDTH, pointerEvents: 'none' },
});
