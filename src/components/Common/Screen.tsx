import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/designTokens';

import { layout } from './layoutStyles';

interface Props {
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Applies the top and side safe areas. The tab bar, a footer or the dock applies the bottom one. */
export function Screen({ isFullWidth = false, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[layout.fill, !isFullWidth && layout.cappedWidth]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
});
