import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SHADOWS, SPACING } from '@/constants/designTokens';

import { Button } from './Button';

/** Bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = { paddingBottom: 88 };

interface Props {
  label: string;
  onPress: () => void;
}

export function FloatingButton({ label, onPress }: Props): ReactNode {
  return <Button label={label} icon="plus" style={styles.button} onPress={onPress} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
});
