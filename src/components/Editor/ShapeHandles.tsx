import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { ShapeOutline } from '@/components/Board/layers/ShapeOutline';
import { useProjection } from '@/components/Board/ProjectionContext';
import { ROUND_BADGE_RADIUS_PT, RoundBadge } from '@/components/Board/shapes/RoundBadge';
import { SvgLayer } from '@/components/Board/SvgLayer';
import { createLinePath } from '@/components/Board/svgPaths';
import { COLORS } from '@/constants/designTokens';
import type { BoardPosition } from '@/domain/board/types';
import { expandBounds, getPointBounds } from '@/domain/geometry/bounds';
import { getShapeHandles, type ShapeHandle } from '@/domain/geometry/handles';
import { getOutline, type Geometry } from '@/domain/geometry/outline';
import { offsetByBearing } from '@/domain/geometry/point';
import { toScreenPoint, type Camera } from '@/domain/view/camera';

import { EdgeGuides } from './EdgeGuides';

const HANDLE_SPACING_PT = 32;

export function getVisibleHandles(geometry: Geometry, camera: Camera): ShapeHandle[] {
  return getShapeHandles(geometry, HANDLE_SPACING_PT / camera.scale);
}

/** `handle.point` is in screen coordinates here. */
function HandleShape({
  handle,
  rotationDeg,
  isSelected,
}: {
  handle: ShapeHandle;
  rotationDeg: number;
  isSelected: boolean;
}): ReactNode {
  const { point } = handle;
  const paint = {
    fill: isSelected ? COLORS.danger : COLORS.text,
    stroke: isSelected ? COLORS.text : COLORS.primary,
    strokeWidth: 1.5,
  };
  switch (handle.kind) {
    case 'rotation':
      return (
        <>
          <Path
            d={createLinePath([point, offsetByBearing(point, rotationDeg, HANDLE_SPACING_PT)])}
            stroke={COLORS.primary}
            strokeWidth={1.5}
          />
          <RoundBadge center={point} color={COLORS.primary} content="rotate" />
        </>
      );
    case 'midpoint':
      return <Circle cx={point.x} cy={point.y} r={3.5} {...paint} fill={COLORS.board} />;
    case 'vertex':
      return <Circle cx={point.x} cy={point.y} r={isSelected ? 7 : 5} {...paint} />;
    default:
      return <Rect x={point.x - 4.5} y={point.y - 4.5} width={9} height={9} rx={2} {...paint} />;
  }
}

interface Props {
  geometry: Geometry;
  position: BoardPosition;
  selectedVertexIndex?: number;
}

/** The outline, edge guides and handles of the selected shape. */
export function ShapeHandles({ geometry, position, selectedVertexIndex }: Props): ReactNode {
  const { camera } = useProjection();
  const handles = getVisibleHandles(geometry, camera).map((handle) => ({
    ...handle,
    point: toScreenPoint(handle.point, camera),
  }));

  return (
    <>
      <ShapeOutline geometry={geometry} color={COLORS.primary} />
      <EdgeGuides outline={getOutline(geometry)} position={position} />
      <SvgLayer
        bounds={expandBounds(getPointBounds(handles.map((handle) => handle.point)), ROUND_BADGE_RADIUS_PT)}
      >
        {handles.map((handle, index) => (
          <HandleShape
            key={index}
            handle={handle}
            rotationDeg={geometry.rotationDeg}
            isSelected={handle.kind === 'vertex' && handle.index === selectedVertexIndex}
          />
        ))}
      </SvgLayer>
    </>
  );
}
