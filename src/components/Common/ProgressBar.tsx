import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '@/constants/designTokens';

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: Props): ReactNode {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginVertical: 6, borderRadius: RADII.pill, backgroundColor: COLORS.border },
  bar: { height: 5, borderRadius: RADII.pill, backgroundColor: COLORS.primary },
});
