import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/Common/AppText';
import { layout } from '@/components/Common/layoutStyles';
import { COLORS, RADII, SPACING, withOpacity } from '@/constants/designTokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface Props {
  text: string;
}

/** A sentence that floats over the canvas and lets touches through. */
export function BoardCaption({ text }: Props): ReactNode {
  useAnnouncement(text);
  return (
    <View style={styles.caption}>
      <AppText variant="caption" color={COLORS.text} numberOfLines={3} style={layout.centeredText}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: withOpacity(COLORS.surface, 0.92),
    pointerEvents: 'none',
  },
});
