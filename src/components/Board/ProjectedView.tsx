import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProjectionContext, type Projection } from './ProjectionContext';

interface Props {
  projection: Projection;
  children: ReactNode;
}

/**
 * Draws `children` with `projection` and maps them back to board inches, for a parent that applies the live
 * camera. The two transforms cancel at rest, and this one changes in the same commit as the drawing, so a
 * redraw at a new zoom does not flicker.
 */
export function ProjectedView({ projection, children }: Props): ReactNode {
  const { scale, offsetX, offsetY } = projection.camera;
  const transform = [{ scale: 1 / scale }, { translateX: -offsetX }, { translateY: -offsetY }];
  return (
    <View style={[styles.view, { transform }]}>
      <ProjectionContext value={projection}>{children}</ProjectionContext>
    </View>
  );
}

const styles = StyleSheet.create({
  view: { ...StyleSheet.absoluteFill, transformOrigin: 'left top' },
});
