import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COLORS, getTint, OPACITY, RADII, withOpacity } from '@/constants/designTokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  variant?: 'outlined' | 'plain';
  color?: string;
  isActive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  label,
  icon,
  variant = 'outlined',
  isActive,
  color = isActive ? COLORS.primary : COLORS.text,
  isDisabled,
  onPress,
}: Props): ReactNode {
  const isOutlined = variant === 'outlined';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      disabled={isDisabled}
      style={[styles.button, isOutlined && styles.outlined, isActive && styles.active]}
      onPress={onPress}
    >
      <Icon
        name={icon}
        size={isOutlined ? 22 : 26}
        color={isDisabled ? withOpacity(COLORS.textMuted, OPACITY.disabled) : color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  active: { borderColor: COLORS.primary, backgroundColor: getTint(COLORS.primary) },
  outlined: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
});
