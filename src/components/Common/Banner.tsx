import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, getTextColor, getTint, RADII, SPACING, withOpacity } from '@/constants/designTokens';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { joinParts } from '@/i18n/formatText';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONES = {
  info: { color: COLORS.textMuted, icon: 'information-outline' },
  success: { color: COLORS.success, icon: 'check-circle-outline' },
  warning: { color: COLORS.warning, icon: 'alert-outline' },
  error: { color: COLORS.danger, icon: 'alert-circle-outline' },
} satisfies Record<string, { color: string; icon: IconName }>;

export type BannerTone = keyof typeof TONES;

interface Props {
  tone: BannerTone;
  title?: string;
  message: string;
}

export function Banner({ tone, title, message }: Props): ReactNode {
  const { color, icon } = TONES[tone];
  useAnnouncement(tone === 'info' ? undefined : joinParts(title, message));

  return (
    <View
      accessible
      role={tone === 'info' ? undefined : 'alert'}
      style={[styles.banner, { borderColor: withOpacity(color, 0.5), backgroundColor: getTint(color) }]}
    >
      <Icon name={icon} size={20} color={color} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="button" color={getTextColor(color)}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={COLORS.text}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  text: { flex: 1, gap: 2, justifyContent: 'center' },
});
