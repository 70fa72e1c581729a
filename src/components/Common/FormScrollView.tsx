import { createContext, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { SPACING } from '@/constants/designTokens';

/** A field reports its view whenever it gains or loses focus. */
export const FieldFocusContext = createContext<(field: View | null, isFocused: boolean) => void>(
  () => undefined,
);

interface Props {
  children: ReactNode;
}

/** Scrolls the focused field back into view when the keyboard shrinks the scroll area. */
export function FormScrollView({ children }: Props): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function trackFocus(field: View | null, isFocused: boolean): void {
    if (isFocused) focusedFieldRef.current = field;
    else if (focusedFieldRef.current === field) focusedFieldRef.current = null;
  }

  function trackScrollOffset(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
  }

  function revealFocusedField(event: LayoutChangeEvent): void {
    const visibleHeight = event.nativeEvent.layout.height;
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + SPACING.sm - visibleHeight;
      if (minOffset > scrollOffsetRef.current)
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={trackScrollOffset}
      onLayout={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FieldFocusContext value={trackFocus}>{children}</FieldFocusContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
