import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { useProjection } from '@/components/Board/ProjectionContext';
import { SvgLayer } from '@/components/Board/SvgLayer';
import { createLinePath } from '@/components/Board/svgPaths';
import { COLORS } from '@/constants/designTokens';
import { expandBounds, getPointBounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import { toScreenPoint } from '@/domain/view/camera';

const FIRST_VERTEX_RADIUS_PT = 7;

interface Props {
  points: Point[];
}

export function PolygonDraftLayer({ points }: Props): ReactNode {
  const { camera } = useProjection();
  if (points.length === 0) return null;
  const vertices = points.map((point) => toScreenPoint(point, camera));

  return (
    <SvgLayer bounds={expandBounds(getPointBounds(vertices), FIRST_VERTEX_RADIUS_PT)}>
      <Path
        d={createLinePath(vertices)}
        fill={COLORS.primary}
        fillOpacity={0.16}
        stroke={COLORS.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {vertices.map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={index === 0 ? FIRST_VERTEX_RADIUS_PT : 4.5}
          fill={COLORS.text}
          stroke={COLORS.primary}
          strokeWidth={2}
        />
      ))}
    </SvgLayer>
  );
}
