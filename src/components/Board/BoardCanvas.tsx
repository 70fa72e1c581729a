import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_MS } from '@/constants/designTokens';

import { DragContext, useDragController } from './gestures/DragContext';
import { DragLabel } from './gestures/DragLabel';
import { DragPreview } from './gestures/DragPreview';
import { MovePad } from './gestures/MovePad';
import { useBoardGesture } from './gestures/useBoardGesture';
import { usePressHandlers, type BoardInteraction } from './gestures/usePressHandlers';
import { TerrainLayer } from './layers/TerrainLayer';
import { ProjectedView } from './ProjectedView';
import { ProjectionContext } from './ProjectionContext';
import { SceneLayers, type SceneProps } from './SceneLayers';
import type { BoardView } from './useBoardView';

export interface BoardCanvasProps extends SceneProps {
  view: BoardView;
  interaction: BoardInteraction;
  /** Handles and guides, drawn above the scene while nothing is dragged. */
  children?: ReactNode;
}

/** The interactive board. It fills its parent, whose measured size is `view.viewport`. */
export function BoardCanvas({
  view,
  interaction,
  scene,
  preferences,
  moveAnimation,
  children,
}: BoardCanvasProps): ReactNode {
  const { boardSize, viewport, camera, fittedCamera, isCropped, setCamera } = view;
  const { terrain, markers } = scene.position;
  const liveCamera = useSharedValue(camera);
  const controller = useDragController();
  const handlers = usePressHandlers(controller, interaction, viewport);
  const gesture = useBoardGesture({
    board: boardSize,
    viewport,
    liveCamera,
    controller,
    handlers,
    onCameraChange: setCamera,
  });
  const projection = { camera, viewport, magnification: 1 };

  useEffect(() => {
    liveCamera.set(withTiming({ ...camera }, { duration: MOTION_MS.normal }));
  }, [liveCamera, camera]);

  const cameraStyle = useAnimatedStyle(() => {
    const { scale, offsetX, offsetY } = liveCamera.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale }] };
  });

  return (
    <DragContext value={controller}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.canvas}>
          <View style={styles.drawing}>
            <Animated.View testID="board-world" style={[styles.world, cameraStyle]}>
              {/* A pan or pinch past the drawn area shows this overview until the release redraws it. */}
              {isCropped && (
                <ProjectedView projection={{ camera: fittedCamera, viewport, magnification: 1 }}>
                  <TerrainLayer
                    {...boardSize}
                    terrain={terrain}
                    markers={markers}
                    showGrid={false}
                    showTextures={false}
                  />
                </ProjectedView>
              )}
              <ProjectedView projection={projection}>
                <SceneLayers scene={scene} preferences={preferences} moveAnimation={moveAnimation} />
                <DragPreview>{children}</DragPreview>
              </ProjectedView>
            </Animated.View>
            <ProjectionContext value={projection}>
              <DragLabel />
            </ProjectionContext>
          </View>
          {interaction.movePad && <MovePad {...interaction.movePad} />}
        </View>
      </GestureDetector>
    </DragContext>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  drawing: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  world: { ...StyleSheet.absoluteFill, transformOrigin: 'left top' },
});
