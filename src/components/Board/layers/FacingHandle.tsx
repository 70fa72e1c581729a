import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { COLORS } from '@/constants/designTokens';
import type { Unit } from '@/domain/board/types';
import { expandBounds, getPointBounds } from '@/domain/geometry/bounds';
import { offsetByBearing, type Point } from '@/domain/geometry/point';
import { toScreenPoint, type Camera } from '@/domain/view/camera';

import { useProjection } from '../ProjectionContext';
import { ROUND_BADGE_RADIUS_PT, RoundBadge } from '../shapes/RoundBadge';
import { getTokenRadius } from '../shapes/tokenMetrics';
import { SvgLayer } from '../SvgLayer';
import { createLinePath } from '../svgPaths';

const STEM_LENGTH_PT = 30;
/** Keeps the handle's touch area clear of the token's own 44 pt one. */
const MIN_DISTANCE_PT = 44;

export function getFacingHandlePoint(unit: Unit, camera: Camera): Point {
  const distancePt = Math.max(getTokenRadius(unit, camera) + STEM_LENGTH_PT, MIN_DISTANCE_PT);
  return offsetByBearing(unit, unit.facingDeg, distancePt / camera.scale);
}

interface Props {
  unit: Unit;
}

export function FacingHandle({ unit }: Props): ReactNode {
  const { camera } = useProjection();
  if (unit.destroyed) return null;
  const handle = toScreenPoint(getFacingHandlePoint(unit, camera), camera);
  const stem = [
    offsetByBearing(toScreenPoint(unit, camera), unit.facingDeg, getTokenRadius(unit, camera) + 6),
    handle,
  ];

  return (
    <SvgLayer bounds={expandBounds(getPointBounds(stem), ROUND_BADGE_RADIUS_PT)}>
      <Path d={createLinePath(stem)} stroke={COLORS.text} strokeOpacity={0.6} strokeDasharray="2 3" />
      <RoundBadge center={handle} color={COLORS.text} content="rotate" />
    </SvgLayer>
  );
}
