import type { ReactNode } from 'react';
import { Circle, Path, Text as SvgText } from 'react-native-svg';

import { COLORS, FONTS, SIDE_COLORS } from '@/constants/designTokens';
import type { Unit } from '@/domain/board/types';
import { clamp, offsetByBearing } from '@/domain/geometry/point';
import type { ScreenPoint } from '@/domain/view/camera';

import { createCrossPath, createPolygonPath, createRegularPolygonPath } from '../svgPaths';

/** The hexagon or diamond stays this large on a zoomed-out board, so that its badge is legible. */
export const MIN_BODY_RADIUS_PT = 8;
const MIN_FULL_BADGE_RADIUS_PT = 10;
const ARROW_LENGTH_PT = { min: 5.5, max: 12 };
const BODIES = {
  mech: { vertexCount: 6, baseFraction: 0.82 },
  drone: { vertexCount: 4, baseFraction: 0.95 },
};

export interface TokenAppearance extends Pick<Unit, 'type' | 'side'> {
  facingDeg?: number;
  destroyed?: boolean;
  /** A badge such as `A2`. Small tokens show only its number. */
  badge?: string;
}

interface Props extends TokenAppearance {
  center: ScreenPoint;
  /** The radius of the base in points. */
  radius: number;
}

function createArrowPath(center: ScreenPoint, radius: number, facingDeg: number): string {
  const arrowBase = offsetByBearing(center, facingDeg, radius - 0.5);
  const length = clamp(radius * 0.45, ARROW_LENGTH_PT.min, ARROW_LENGTH_PT.max);
  return createPolygonPath([
    offsetByBearing(arrowBase, facingDeg, length),
    offsetByBearing(arrowBase, facingDeg + 90, length * 0.65),
    offsetByBearing(arrowBase, facingDeg - 90, length * 0.65),
  ]);
}

/** The size follows `bodyRadius`, and shrinks where `text` would be wider than the body. */
function getBadgeFontSize(text: string, bodyRadius: number): number {
  return Math.min(clamp(bodyRadius * 0.8, 11, 22), (2.4 * bodyRadius) / Math.max(1, text.length));
}

/** Side A is solid and side B is outlined, so that colour is not the only difference. */
export function TokenShape({
  center,
  radius,
  type,
  side,
  facingDeg,
  destroyed = false,
  badge,
}: Props): ReactNode {
  const color = SIDE_COLORS[side];
  const bodyRadius = Math.max(radius * BODIES[type].baseFraction, MIN_BODY_RADIUS_PT);
  const base = { cx: center.x, cy: center.y, r: radius };

  if (destroyed) {
    return (
      <>
        <Circle
          {...base}
          fill={COLORS.surface}
          fillOpacity={0.85}
          stroke={color}
          strokeOpacity={0.45}
          strokeWidth={1.5}
        />
        <Path
          d={createCrossPath(center, bodyRadius * 0.6)}
          stroke={COLORS.textMuted}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      </>
    );
  }

  const isSolid = side === 'A';
  const text = type === 'mech' && bodyRadius >= MIN_FULL_BADGE_RADIUS_PT ? badge : badge?.slice(1);
  const fontSize = getBadgeFontSize(text ?? '', bodyRadius);
  return (
    <>
      <Circle {...base} fill={COLORS.board} fillOpacity={0.9} stroke={color} strokeWidth={1.5} />
      {facingDeg !== undefined && (
        <Path d={createArrowPath(center, Math.max(radius, bodyRadius), facingDeg)} fill={color} />
      )}
      <Path
        d={createRegularPolygonPath(center, bodyRadius, BODIES[type].vertexCount)}
        fill={isSolid ? color : COLORS.sideBBody}
        stroke={color}
        strokeWidth={isSolid ? 0 : 1.2}
        strokeLinejoin="round"
      />
      {text !== undefined && (
        <SvgText
          x={center.x}
          y={center.y + fontSize * 0.35}
          fill={isSolid ? COLORS.background : COLORS.text}
          fontFamily={FONTS.monoBold}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {text}
        </SvgText>
      )}
    </>
  );
}
