import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { COLORS } from '@/constants/designTokens';
import { expandBounds, getPointBounds } from '@/domain/geometry/bounds';
import { toScreenPoint } from '@/domain/view/camera';
import type { RulerOverlay } from '@/domain/view/scene';

import { useDraggedUnitId } from '../gestures/DragContext';
import { useProjection } from '../ProjectionContext';
import { SvgLayer } from '../SvgLayer';
import { createLinePath } from '../svgPaths';

const END_RADIUS_PT = 4;

interface Props {
  ruler: RulerOverlay;
}

export function RulerLayer({ ruler }: Props): ReactNode {
  const { camera } = useProjection();
  const draggedUnitId = useDraggedUnitId();
  const ends = ruler.end ? [ruler.start, ruler.end] : [ruler.start];
  if (draggedUnitId !== null && ends.some((end) => end.unitId === draggedUnitId)) return null;

  const points = ends.map((end) => toScreenPoint(end.point, camera));
  return (
    <SvgLayer bounds={expandBounds(getPointBounds(points), END_RADIUS_PT)}>
      {ruler.end && <Path d={createLinePath(points)} stroke={COLORS.objective} strokeWidth={2} />}
      {points.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={END_RADIUS_PT}
          fill={COLORS.board}
          stroke={COLORS.objective}
          strokeWidth={2}
        />
      ))}
    </SvgLayer>
  );
}
