import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { COLORS, RADII, SIDE_COLORS } from '@/constants/designTokens';
import { getBoardBounds } from '@/domain/board/boardArea';
import type { BoardPosition } from '@/domain/board/types';
import { fitCamera, getViewportBounds, toScreenPoint } from '@/domain/view/camera';

import { BoardBackground } from './shapes/BoardBackground';

/** The board is drawn at this size and scaled down, which thins its strokes in proportion. */
const DRAWING_SIZE = 220;
const DRAWING_BOUNDS = getViewportBounds({ width: DRAWING_SIZE, height: DRAWING_SIZE });
/** Terrain textures are too fine to see in a smaller thumbnail. */
const MIN_TEXTURED_SIZE = 100;

function ThumbnailDrawing({ position, size }: { position: BoardPosition; size: number }): ReactNode {
  const { board, terrain, markers, units } = position;
  const camera = fitCamera(getBoardBounds(board), DRAWING_BOUNDS);

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_SIZE} ${DRAWING_SIZE}`}>
      <BoardBackground
        widthIn={board.widthIn}
        heightIn={board.heightIn}
        terrain={terrain}
        markers={markers}
        showGrid={false}
        showTextures={size >= MIN_TEXTURED_SIZE}
        camera={camera}
      />
      {units.map((unit) => {
        const { x, y } = toScreenPoint(unit, camera);
        const color = unit.destroyed ? COLORS.terrainDetail : SIDE_COLORS[unit.side];
        return (
          <Circle
            key={unit.id}
            cx={x}
            cy={y}
            r={Math.max(4, unit.baseRadiusIn * camera.scale)}
            fill={color}
          />
        );
      })}
    </Svg>
  );
}

interface Props {
  /** Null shows only the frame, as while the document loads. */
  position: BoardPosition | null;
  size: number;
}

export function BoardThumbnail({ position, size }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {position && <ThumbnailDrawing position={position} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.background,
  },
});
