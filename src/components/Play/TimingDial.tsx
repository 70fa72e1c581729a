import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AdjustableView } from '@/components/Common/AdjustableView';
import { Icon } from '@/components/Common/Icon';
import { COLORS, RADII } from '@/constants/designTokens';
import type { DialStep } from '@/domain/board/types';
import { formatDialStep } from '@/i18n/formatText';

import { DIAL_SIZE, DialFace } from './DialFace';
import { DialStepLabel } from './DialStepLabel';
import { useDialGesture } from './useDialGesture';

interface Props {
  steps: DialStep[];
  currentIndex: number;
  onChange: (index: number) => void;
  /** Shown in the hub. */
  children: ReactNode;
}

/** A wheel whose chosen step is under the pointer at the top. */
export function TimingDial({ steps, currentIndex, onChange, children }: Props): ReactNode {
  const { t } = useTranslation();
  const stepCount = steps.length;
  const { gesture, rotationDeg, highlightedIndex, selectIndex } = useDialGesture(
    stepCount,
    currentIndex,
    onChange,
  );
  const wheelStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotationDeg.get()}deg` }] }));

  return (
    <View style={styles.container}>
      <View style={styles.pointer}>
        <Icon name="menu-down" size={44} color={COLORS.primary} />
      </View>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.dial}>
          <Animated.View style={[styles.wheel, wheelStyle]}>
            <DialFace stepCount={stepCount} highlightedIndex={highlightedIndex} />
            {steps.map((step, index) => (
              <DialStepLabel
                key={index}
                step={step}
                bearingDeg={(360 * index) / stepCount}
                wheelRotationDeg={rotationDeg}
                isHighlighted={index === highlightedIndex}
                onActivate={() => selectIndex(index)}
              />
            ))}
          </Animated.View>
          <AdjustableView
            label={t('dial.title')}
            valueText={formatDialStep(steps[currentIndex])}
            style={styles.hub}
            onAdjust={(change) => selectIndex((currentIndex + change + stepCount) % stepCount)}
          >
            {children}
          </AdjustableView>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  pointer: { marginVertical: -16 },
  dial: { width: DIAL_SIZE, height: DIAL_SIZE, alignItems: 'center', justifyContent: 'center' },
  wheel: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hub: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.background,
  },
});
