import { StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '@/constants/designTokens';

/** The arrangements that most components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  /** A row of fields, which grow downward when they show an error. */
  fieldRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  /** A row of cards of equal height. */
  tileRow: { flexDirection: 'row', gap: SPACING.sm },
  stack: { gap: SPACING.sm },
  centeredText: { textAlign: 'center' },
  cappedWidth: { width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
  /** The content of a scrolling column of cards. */
  list: { gap: 10, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  card: {
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
});
