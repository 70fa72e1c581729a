import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/Common/AppText';
import { COLORS } from '@/constants/designTokens';
import type { DialStep } from '@/domain/board/types';
import { offsetByBearing } from '@/domain/geometry/point';
import { formatDialStep } from '@/i18n/formatText';

import { DIAL_CENTER, DIAL_INNER_RADIUS, DIAL_OUTER_RADIUS } from './DialFace';

const LABEL_SIZE = 66;

interface Props {
  step: DialStep;
  bearingDeg: number;
  wheelRotationDeg: SharedValue<number>;
  isHighlighted: boolean;
  /** For screen readers. Taps go to the dial's gesture. */
  onActivate: () => void;
}

/** Rotates by the inverse of `wheelRotationDeg`, so the text stays upright on the turning wheel. */
export function DialStepLabel({
  step,
  bearingDeg,
  wheelRotationDeg,
  isHighlighted,
  onActivate,
}: Props): ReactNode {
  const { x, y } = offsetByBearing(DIAL_CENTER, bearingDeg, (DIAL_INNER_RADIUS + DIAL_OUTER_RADIUS) / 2);
  const uprightStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-wheelRotationDeg.get()}deg` }] }));

  return (
    <Animated.View
      accessible
      role="radio"
      aria-label={formatDialStep(step)}
      aria-checked={isHighlighted}
      accessibilityActions={[{ name: 'activate' }]}
      style={[styles.label, { left: x - LABEL_SIZE / 2, top: y - LABEL_SIZE / 2 }, uprightStyle]}
      onAccessibilityAction={onActivate}
    >
      <AppText variant="statistic" color={isHighlighted ? COLORS.background : COLORS.text}>
        {step.value}
      </AppText>
      {step.label !== '' && (
        <AppText
          variant="control"
          numberOfLines={1}
          color={isHighlighted ? COLORS.background : COLORS.textMuted}
        >
          {step.label}
        </AppText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: LABEL_SIZE,
    height: LABEL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
