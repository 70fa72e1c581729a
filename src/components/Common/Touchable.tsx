import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { OPACITY, SIZES } from '@/constants/designTokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: it has a role, a label, a 44 pt target and a pressed state. */
export function Touchable({ style, role = 'button', onPress, ...pressableProps }: Props): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: OPACITY.pressed },
});
