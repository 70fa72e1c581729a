import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '@/constants/designTokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layoutStyles';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  /** When set, the pill is one option of a radio group. */
  isSelected?: boolean;
  /** Fills its share of a row, and gives up padding before it cuts the label. */
  isStretched?: boolean;
  onPress: () => void;
}

export function PillButton({ label, icon, isSelected, isStretched = false, onPress }: Props): ReactNode {
  const isOption = isSelected !== undefined;
  const defaultColor = isOption ? COLORS.textMuted : COLORS.text;
  const color = isSelected ? COLORS.background : defaultColor;

  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.target, isStretched && styles.stretchedTarget]}
      onPress={onPress}
    >
      <View style={[styles.pill, isStretched && styles.stretchedPill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <AppText variant="control" color={color} numberOfLines={1} style={layout.shrink}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md + 2,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    backgroundColor: COLORS.background,
  },
  stretchedTarget: { flexGrow: 1 },
  stretchedPill: { gap: SPACING.xs, paddingHorizontal: 6 },
  selected: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
});
