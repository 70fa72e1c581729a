import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, getTextColor, getTint, RADII } from '@/constants/designTokens';

import { AppText } from './AppText';

interface Props {
  label: string;
  color?: string;
  /** Keeps the letter case of `label`, for text that users typed. */
  keepsCase?: boolean;
}

export function StatusChip({ label, color = COLORS.textMuted, keepsCase = false }: Props): ReactNode {
  return (
    <View style={[styles.chip, { borderColor: color, backgroundColor: getTint(color) }]}>
      <AppText variant={keepsCase ? 'small' : 'overline'} color={getTextColor(color)} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADII.chip,
    borderWidth: 1,
  },
});
