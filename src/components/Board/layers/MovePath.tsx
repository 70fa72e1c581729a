import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { COLORS, SIDE_COLORS } from '@/constants/designTokens';
import type { Unit } from '@/domain/board/types';
import { expandBounds, getPointBounds } from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import { exceedsMove } from '@/domain/timeline/moves';
import { toScreenPoint } from '@/domain/view/camera';

import { useProjection } from '../ProjectionContext';
import { SvgLayer } from '../SvgLayer';
import { createLinePath } from '../svgPaths';

/** Returns red when Check move is on and `distanceIn` is too far for `unit`, otherwise `normalColor`. */
export function getMoveColor(
  distanceIn: number,
  unit: Unit,
  checkMove: boolean,
  normalColor: string,
): string {
  return checkMove && exceedsMove(distanceIn, unit) ? COLORS.danger : normalColor;
}

interface Props {
  unit: Unit;
  path: Point[];
  color: string;
}

/** The ghost of `unit` at the start of `path`, the path, and a dot at each later point. */
export function MovePath({ unit, path, color }: Props): ReactNode {
  const { camera } = useProjection();
  const [start, ...laterPoints] = path.map((point) => toScreenPoint(point, camera));
  const radius = unit.baseRadiusIn * camera.scale;
  const ghostColor = SIDE_COLORS[unit.side];

  return (
    <SvgLayer bounds={expandBounds(getPointBounds([start, ...laterPoints]), radius)}>
      <Circle
        cx={start.x}
        cy={start.y}
        r={radius}
        fill={ghostColor}
        fillOpacity={0.14}
        stroke={ghostColor}
        strokeOpacity={0.7}
        strokeDasharray="3 3"
      />
      {laterPoints.length > 0 && (
        <Path
          d={createLinePath([start, ...laterPoints])}
          stroke={color}
          strokeWidth={2}
          strokeDasharray="6 4"
        />
      )}
      {laterPoints.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={3.2} fill={color} />
      ))}
    </SvgLayer>
  );
}
