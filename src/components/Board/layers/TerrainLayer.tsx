import { memo, type ReactNode } from 'react';

import { getBoardBounds } from '@/domain/board/boardArea';
import { toScreenBounds } from '@/domain/view/camera';

import { ShapeNames } from '../labels/ShapeNames';
import { useProjection } from '../ProjectionContext';
import { TableShapes, type TableProps } from '../shapes/TableShapes';
import { SvgLayer } from '../SvgLayer';

/** The grid, zones, terrain and objectives as one drawing, redrawn only when they or the camera change. */
export const TerrainLayer = memo(function TerrainLayer(table: TableProps): ReactNode {
  const { camera } = useProjection();
  return (
    <>
      <SvgLayer bounds={toScreenBounds(getBoardBounds(table), camera)}>
        <TableShapes {...table} camera={camera} />
      </SvgLayer>
      <ShapeNames terrain={table.terrain} markers={table.markers} />
    </>
  );
});
