import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '@/constants/designTokens';
import { useServices } from '@/services/ServicesContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** The fill of the selected segment, in place of the primary colour. */
  color?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

interface Props<Value> extends ChoiceProps<Value> {
  /** Required beside other controls in a row, where Yoga, unlike CSS, gives growing segments the whole row. */
  isContentSized?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  isContentSized = false,
  onChange,
}: Props<Value>): ReactNode {
  const { haptics } = useServices();

  function selectValue(selectedValue: Value): void {
    haptics.playFeedback('light');
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[styles.target, !isContentSized && styles.growingTarget]}
            onPress={() => selectValue(option.value)}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: option.color ?? COLORS.primary }]}>
              <AppText
                variant="control"
                numberOfLines={1}
                color={isSelected ? COLORS.background : COLORS.textMuted}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  // The border is drawn behind the segments, so that they keep the control's full 44 pt height.
  track: {
    ...StyleSheet.absoluteFill,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.background,
  },
  target: { flexShrink: 1, justifyContent: 'center' },
  growingTarget: { flexGrow: 1 },
  segment: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADII.control,
  },
});
