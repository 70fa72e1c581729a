import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { COLORS, MOTION_MS, OPACITY, withOpacity } from '@/constants/designTokens';
import { useBackButton } from '@/hooks/useBackButton';

import { layout } from './layoutStyles';

/** The ids of the open overlays, topmost last. */
const OverlayStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([
  [],
  () => undefined,
]);

/**
 * Draws every `Overlay` above `children`. Overlays are plain views and not native modals, because iOS
 * presents one modal at a time and a native modal would cover the toast.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const overlayStack = useState<string[]>([]);
  const [overlayIds] = overlayStack;
  return (
    <OverlayStackContext value={overlayStack}>
      <PortalProvider>
        <View collapsable={false} aria-hidden={overlayIds.length > 0} style={layout.fill}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

interface Props {
  /** Called for a tap on the backdrop, Android's back action and the screen reader's escape gesture. */
  onDismiss: () => void;
  dimsBackground?: boolean;
  children: ReactNode;
}

export function Overlay({ onDismiss, dimsBackground = true, children }: Props): ReactNode {
  const id = useId();
  const [overlayIds, setOverlayIds] = use(OverlayStackContext);
  useBackButton(true, onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);

  return (
    <Portal name={id}>
      <View
        key={id}
        collapsable={false}
        aria-hidden={overlayIds.at(-1) !== id}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onDismiss}
      >
        <Animated.View
          entering={FadeIn.duration(MOTION_MS.fast)}
          style={[StyleSheet.absoluteFill, dimsBackground && styles.dimmed]}
        >
          <Pressable aria-hidden focusable={false} style={layout.fill} onPress={onDismiss} />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dimmed: { backgroundColor: withOpacity(COLORS.shadow, OPACITY.backdrop) },
});
