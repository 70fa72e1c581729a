import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { subtractPoints, type Point } from '@/domain/geometry/point';

import { useDragContext, useDragState } from './DragContext';
import { useProjection } from '../ProjectionContext';

/** Moves `children`, which are drawn for `origin`, to the drag point on the UI thread. */
export function DraggedView({ origin, children }: { origin: Point; children: ReactNode }): ReactNode {
  const { scale } = useProjection().camera;
  const { dragPoint } = useDragContext();
  const offsetStyle = useAnimatedStyle(() => {
    const offset = subtractPoints(dragPoint.get(), origin);
    return { transform: [{ translateX: offset.x * scale }, { translateY: offset.y * scale }] };
  });

  return <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>{children}</Animated.View>;
}

interface Props {
  unitId: string | undefined;
  children: ReactNode;
}

/** Animates `children` only while the unit with `unitId` is dragged, so resting units cost nothing per frame. */
export function DragFollower({ unitId, children }: Props): ReactNode {
  const origin = useDragState(({ drag, point }) =>
    point && unitId !== undefined && drag?.unitId === unitId ? drag.origin : null,
  );
  return origin ? <DraggedView origin={origin}>{children}</DraggedView> : children;
}
