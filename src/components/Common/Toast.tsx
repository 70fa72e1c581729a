import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, MOTION_MS, RADII, SHADOWS, SPACING } from '@/constants/designTokens';

import { Banner, type BannerTone } from './Banner';
import { layout } from './layoutStyles';
import { HEADER_HEIGHT } from './ScreenHeader';

interface Props {
  tone: BannerTone;
  message: string;
}

/** Sits below the header and lets touches through, so it never blocks a control. */
export function Toast({ tone, message }: Props): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.container, { top: insets.top + HEADER_HEIGHT }]}>
      <Animated.View entering={FadeIn.duration(MOTION_MS.fast)} style={[layout.cappedWidth, styles.toast]}>
        <Banner tone={tone} message={message} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'none' },
  toast: { borderRadius: RADII.card, backgroundColor: COLORS.surface, boxShadow: SHADOWS.floating },
});
