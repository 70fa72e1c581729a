import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DragContext, useDragController } from './gestures/DragContext';
import { ProjectionContext, type Projection } from './ProjectionContext';

interface Props {
  projection: Projection;
  children: ReactNode;
}

/** Hosts board layers without gestures, for previews and exported images. */
export function StaticCanvas({ projection, children }: Props): ReactNode {
  const { viewport, magnification } = projection;
  return (
    <View
      aria-hidden
      style={[
        styles.canvas,
        { width: viewport.width * magnification, height: viewport.height * magnification },
      ]}
    >
      <DragContext value={useDragController()}>
        <ProjectionContext value={projection}>{children}</ProjectionContext>
      </DragContext>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden', pointerEvents: 'none' },
});
