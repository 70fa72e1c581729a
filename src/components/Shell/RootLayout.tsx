import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayHost } from '@/components/Common/Overlay';
import { COLORS } from '@/constants/designTokens';

import { ToastHost } from './ToastHost';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: COLORS.background,
    card: COLORS.background,
    primary: COLORS.primary,
  },
};

/** iOS swipes back from anywhere on the screen, which would take over drags on the board. */
const BOARD_SCREEN_OPTIONS = { gestureEnabled: false };

export function RootLayout(): ReactNode {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <OverlayHost>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Screen name="(tabs)" />
              <Stack.Screen name="board/[id]/index" options={BOARD_SCREEN_OPTIONS} />
              <Stack.Screen name="board/[id]/playback" options={BOARD_SCREEN_OPTIONS} />
            </Stack>
          </OverlayHost>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.background },
});
