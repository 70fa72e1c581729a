import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { measureDistance, type Point } from '@/domain/geometry/point';
import { toScreenPoint } from '@/domain/view/camera';

import { useDragContext } from './DragContext';
import { useProjection } from '../ProjectionContext';

const UNSCALED_LENGTH_PT = 100;

interface Props {
  start: Point;
  color: string;
}

/** A line from `start` to the drag point: a view stretched on the UI thread, so nothing is redrawn. */
export const DragLine = memo(function DragLine({ start, color }: Props): ReactNode {
  const { camera } = useProjection();
  const { dragPoint } = useDragContext();
  const from = toScreenPoint(start, camera);

  const lineStyle = useAnimatedStyle(() => {
    const to = toScreenPoint(dragPoint.get(), camera);
    return {
      transform: [
        { translateX: (from.x + to.x) / 2 },
        { translateY: (from.y + to.y) / 2 },
        { rotate: `${Math.atan2(to.y - from.y, to.x - from.x)}rad` },
        { scaleX: Math.max(1, measureDistance(from, to)) / UNSCALED_LENGTH_PT },
      ],
    };
  });

  return <Animated.View style={[styles.line, { backgroundColor: color }, lineStyle]} />;
});

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: -UNSCALED_LENGTH_PT / 2,
    top: -1,
    width: UNSCALED_LENGTH_PT,
    height: 2,
  },
});
