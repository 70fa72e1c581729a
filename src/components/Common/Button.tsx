import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, getTint, RADII, SIZES, SPACING } from '@/constants/designTokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layoutStyles';
import { Touchable } from './Touchable';

const PALETTES = {
  primary: { backgroundColor: COLORS.primary, borderColor: COLORS.primary, color: COLORS.background },
  secondary: { backgroundColor: COLORS.transparent, borderColor: COLORS.borderStrong, color: COLORS.text },
  accent: {
    backgroundColor: getTint(COLORS.primary),
    borderColor: COLORS.primary,
    color: COLORS.primaryText,
  },
  danger: { backgroundColor: getTint(COLORS.danger), borderColor: COLORS.danger, color: COLORS.dangerText },
};
const DISABLED_PALETTE = {
  backgroundColor: COLORS.transparent,
  borderColor: COLORS.border,
  color: COLORS.textMuted,
};

interface Props {
  label: string;
  /** A second line, such as the reason why the button is disabled. */
  caption?: string;
  icon?: IconName;
  variant?: keyof typeof PALETTES;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  caption,
  icon,
  variant = 'primary',
  isDisabled,
  isBusy,
  style,
  onPress,
}: Props): ReactNode {
  const { color, ...surface } = isDisabled ? DISABLED_PALETTE : PALETTES[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={caption}
      disabled={isDisabled || isBusy}
      style={[styles.button, surface, style]}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        icon && !caption && <Icon name={icon} size={20} color={color} />
      )}
      <View style={layout.shrink}>
        <AppText variant="button" color={color} numberOfLines={2} style={layout.centeredText}>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="small" color={color} numberOfLines={1} style={layout.centeredText}>
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
});
