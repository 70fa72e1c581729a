import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/designTokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  titleColor?: string;
  description?: string;
  /** Replaces `title` for screen readers. */
  label?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  /** Shown below the description. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  description,
  label,
  leading,
  trailing,
  isDisabled,
  style,
  onPress,
  children,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label ?? title}
      accessibilityHint={description}
      disabled={isDisabled}
      style={[styles.row, style]}
      onPress={onPress}
    >
      {leading}
      <View style={styles.text}>
        <AppText variant="title" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(description) && (
          <AppText variant="caption" numberOfLines={2}>
            {description}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
