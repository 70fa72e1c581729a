import { memo, type ReactNode } from 'react';

import { getBoardBounds } from '@/domain/board/boardArea';
import { toScreenBounds } from '@/domain/view/camera';

import { ShapeNames } from '../labels/ShapeNames';
import { useProjection } from '../ProjectionContext';
import { BoardBackground, type BackgroundProps } from '../shapes/BoardBackground';
import { SvgLayer } from '../SvgLayer';

/** The grid, zones, terrain and objectives as one drawing, redrawn only when they or the camera change. */
export const TerrainLayer = memo(function TerrainLayer(background: BackgroundProps): ReactNode {
  const { camera } = useProjection();
  return (
    <>
      <SvgLayer bounds={toScreenBounds(getBoardBounds(background), camera)}>
        <BoardBackground {...background} camera={camera} />
      </SvgLayer>
      <ShapeNames {...background} />
    </>
  );
});
