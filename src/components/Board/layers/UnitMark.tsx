import type { ReactNode } from 'react';
import { Circle, Path, Text as SvgText } from 'react-native-svg';

import { COLORS, FONTS, SIDE_COLORS, SIGHT_COLORS } from '@/constants/designTokens';
import type { Unit } from '@/domain/board/types';
import { getCircleBounds } from '@/domain/geometry/bounds';
import { offsetByBearing } from '@/domain/geometry/point';
import type { SightStatus } from '@/domain/rules/lineOfSight';
import { toScreenPoint, type ScreenPoint } from '@/domain/view/camera';

import { DragFollower } from '../gestures/DragFollower';
import { useProjection } from '../ProjectionContext';
import { RoundBadge } from '../shapes/RoundBadge';
import { getTokenRadius, TOKEN_MARGIN_PT } from '../shapes/tokenMetrics';
import { SvgLayer } from '../SvgLayer';
import { createBracketPath } from '../svgPaths';

interface Props {
  kind: 'selected' | 'target' | 'inArea' | 'compared' | SightStatus;
  unit: Unit;
  label?: string;
  /** Written inside a `compared` outline. */
  badge?: string;
}

function MarkShape({
  kind,
  unit,
  badge,
  center,
  radius,
}: Props & { center: ScreenPoint; radius: number }): ReactNode {
  const circle = { cx: center.x, cy: center.y };
  const sideColor = SIDE_COLORS[unit.side];
  switch (kind) {
    case 'selected':
      return (
        <>
          <Circle {...circle} r={radius + 5} stroke={sideColor} strokeOpacity={0.25} strokeWidth={7} />
          <Circle {...circle} r={radius + 3.5} stroke={COLORS.text} strokeWidth={1.8} />
        </>
      );
    case 'target':
      return <Path d={createBracketPath(center, radius + 5, 6)} stroke={COLORS.text} strokeWidth={1.8} />;
    case 'inArea':
      return (
        <Circle
          {...circle}
          r={radius + 3.5}
          stroke={COLORS.effectArea}
          strokeWidth={3}
          strokeDasharray="2 2"
        />
      );
    case 'compared':
      return (
        <>
          <Circle
            {...circle}
            r={radius}
            fill={COLORS.board}
            fillOpacity={0.55}
            stroke={sideColor}
            strokeWidth={1.5}
            strokeDasharray="5 2.5"
          />
          <SvgText
            x={center.x}
            y={center.y + 3.9}
            fill={sideColor}
            fontFamily={FONTS.mono}
            fontSize={11}
            textAnchor="middle"
          >
            {badge}
          </SvgText>
        </>
      );
    default:
      return (
        <RoundBadge
          center={offsetByBearing(center, 315, radius + 5)}
          color={SIGHT_COLORS[kind]}
          content={kind}
        />
      );
  }
}

/** A highlight around the token of `unit`, or the outline of a unit from a compared board. */
export function UnitMark(props: Props): ReactNode {
  const { camera } = useProjection();
  const center = toScreenPoint(props.unit, camera);
  const radius = getTokenRadius(props.unit, camera);

  return (
    <DragFollower unitId={props.unit.id}>
      <SvgLayer bounds={getCircleBounds(center, radius + TOKEN_MARGIN_PT)} label={props.label}>
        <MarkShape {...props} center={center} radius={radius} />
      </SvgLayer>
    </DragFollower>
  );
}
