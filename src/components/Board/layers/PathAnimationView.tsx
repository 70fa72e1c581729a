import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { getPointAlongPath } from '@/domain/geometry/path';
import { subtractPoints, type Point } from '@/domain/geometry/point';

import { useProjection } from '../ProjectionContext';

/** The animation from one snapshot to the next. Each path ends where its unit is drawn. */
export interface MoveAnimation {
  /** A new value restarts the animation. */
  key: number;
  durationMs: number;
  pathsByUnitId: Map<string, Point[]>;
}

interface Props {
  path: Point[];
  durationMs: number;
  children: ReactNode;
}

/** On mount, moves `children` from the start of `path` to its end. Reduce Motion skips the animation. */
export function PathAnimationView({ path, durationMs, children }: Props): ReactNode {
  const { scale } = useProjection().camera;
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs }));
  }, [progress, durationMs]);

  const offsetStyle = useAnimatedStyle(() => {
    const offset = subtractPoints(getPointAlongPath(path, progress.get()), path[path.length - 1]);
    return { transform: [{ translateX: offset.x * scale }, { translateY: offset.y * scale }] };
  });

  return <Animated.View style={[StyleSheet.absoluteFill, offsetStyle]}>{children}</Animated.View>;
}
