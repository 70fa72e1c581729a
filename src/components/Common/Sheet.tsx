import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { COLORS, MOTION_MS, RADII, SPACING } from '@/constants/designTokens';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { layout } from './layoutStyles';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { ScreenFooter } from './ScreenFooter';

const DISMISS_DISTANCE_PT = 80;

interface Props {
  title: string;
  subtitle?: string;
  /** Stays above the scrolling content, except on a short screen, where the keyboard needs the room. */
  preview?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False for `children` that scroll or handle drags themselves. */
  isScrollable?: boolean;
  /** False for controls whose effect shows on the board behind. */
  dimsBackground?: boolean;
  onClose: () => void;
  children: ReactNode;
}

function SheetPanel({
  title,
  subtitle,
  preview,
  footer,
  isScrollable = true,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  const offsetY = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, { duration: MOTION_MS.normal, easing: Easing.out(Easing.cubic) }));
  }, [offsetY]);

  const dismissGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate((event) => {
      'worklet';
      offsetY.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      'worklet';
      offsetY.set(withTiming(0, { duration: MOTION_MS.normal }));
      if (event.translationY > DISMISS_DISTANCE_PT) scheduleOnRN(onClose);
    });

  return (
    <Animated.View role="dialog" aria-label={title} style={[layout.cappedWidth, styles.panel, slideStyle]}>
      <GestureDetector gesture={dismissGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.grabber} />
          <View style={layout.row}>
            <View style={layout.fill}>
              <OverlayTitle title={title} />
              {subtitle !== undefined && (
                <AppText variant="caption" numberOfLines={2}>
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton label={t('common.close')} icon="close" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {preview && !isShortScreen && <View style={styles.preview}>{preview}</View>}
      {isScrollable ? (
        <FormScrollView>
          {isShortScreen && preview}
          {children}
        </FormScrollView>
      ) : (
        children
      )}
      <ScreenFooter>{footer}</ScreenFooter>
    </Animated.View>
  );
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Overlay dimsBackground={props.dimsBackground} onDismiss={props.onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.md }]}
      >
        <SheetPanel {...props} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: COLORS.border,
    backgroundColor: COLORS.surface,
  },
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  preview: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  grabber: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.borderStrong,
  },
});
