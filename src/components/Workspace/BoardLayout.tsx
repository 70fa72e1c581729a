import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { BoardView } from '@/components/Board/useBoardView';
import { layout } from '@/components/Common/layoutStyles';
import { Screen } from '@/components/Common/Screen';
import { COLORS, RADII, SPACING } from '@/constants/designTokens';
import { useServices } from '@/services/ServicesContext';

const TOOLBAR_HEIGHT = 54;
const PLAY_DOCK_HEIGHT = 172;
const SIDE_PANEL_WIDTH = 390;

interface Props {
  view: BoardView;
  header: ReactNode;
  canvas: ReactNode;
  /** Controls that float over the top and bottom edges of the canvas. */
  topOverlay?: ReactNode;
  bottomOverlay?: ReactNode;
  toolbar: ReactNode;
  /** The height reserved for the dock. A taller dock covers the canvas, so the board never jumps. */
  dockHeight?: number;
  /** The rows of the dock. */
  children: ReactNode;
}

/** The frame of Data Mode, Play Mode and Playback. It keeps the screen awake. */
export function BoardLayout(props: Props): ReactNode {
  const {
    view,
    header,
    canvas,
    topOverlay,
    bottomOverlay,
    toolbar,
    dockHeight = PLAY_DOCK_HEIGHT,
    children,
  } = props;
  const { wakeLock } = useServices();
  const windowSize = useWindowDimensions();
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  const isLandscape = windowSize.width > windowSize.height;
  const canvasMargins = isLandscape
    ? { marginRight: SIDE_PANEL_WIDTH, marginBottom: bottomPadding }
    : { marginBottom: TOOLBAR_HEIGHT + dockHeight + bottomPadding };

  const isFocused = useIsFocused();
  useEffect(() => (isFocused ? wakeLock.acquireLock() : undefined), [wakeLock, isFocused]);

  function measureCanvas(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    if (width > 0 && height > 0) view.setViewport({ width, height });
  }

  return (
    <Screen isFullWidth>
      {header}
      <View testID="board-canvas" style={[layout.fill, canvasMargins]} onLayout={measureCanvas}>
        {view.viewport.width > 0 && canvas}
        <View style={[styles.overlay, styles.topOverlay]}>{topOverlay}</View>
        <View style={[styles.overlay, styles.bottomOverlay]}>{bottomOverlay}</View>
      </View>
      <KeyboardStickyView
        offset={{ opened: bottomPadding - SPACING.sm }}
        style={[styles.panel, isLandscape && styles.sidePanel]}
      >
        <View style={[layout.cappedWidth, styles.toolbar]}>{toolbar}</View>
        <View style={[layout.cappedWidth, styles.dock, { paddingBottom: bottomPadding }]}>{children}</View>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  topOverlay: { top: 0 },
  bottomOverlay: { bottom: 0 },
  panel: { position: 'absolute', right: 0, bottom: 0, width: '100%' },
  sidePanel: { width: SIDE_PANEL_WIDTH, paddingRight: SPACING.md },
  toolbar: {
    height: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    backgroundColor: COLORS.background,
  },
  dock: {
    gap: 6,
    paddingTop: 9,
    paddingHorizontal: SPACING.lg - 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
});
