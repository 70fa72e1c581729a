import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { placeDragLabel } from '@/domain/view/labelPlacement';

import { useDragContext, useDragState } from './DragContext';
import { LabelBox, measureLabel } from '../labels/LabelBox';
import { useProjection } from '../ProjectionContext';

const ORIGIN = { x: 0, y: 0 };

function FollowingLabel({ text, color }: { text: string; color: string }): ReactNode {
  const { viewport } = useProjection();
  const { labelAnchor } = useDragContext();
  const { width, height } = measureLabel(text);

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = placeDragLabel(labelAnchor.get(), { width, height }, viewport);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, positionStyle]}>
      <LabelBox text={text} color={color} center={ORIGIN} />
    </Animated.View>
  );
}

/** The live distance or angle of the current drag. */
export function DragLabel(): ReactNode {
  const label = useDragState(useShallow(({ drag, point }) => point && drag?.describePoint?.(point)));
  return label && <FollowingLabel text={label.text} color={label.color} />;
}
