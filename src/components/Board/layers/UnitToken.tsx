import { memo, type ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { COLORS } from '@/constants/designTokens';
import type { Base } from '@/domain/board/types';
import { getCircleBounds } from '@/domain/geometry/bounds';
import { clamp, offsetByBearing } from '@/domain/geometry/point';
import { toScreenPoint } from '@/domain/view/camera';

import { DragFollower } from '../gestures/DragFollower';
import { useProjection } from '../ProjectionContext';
import { RoundBadge } from '../shapes/RoundBadge';
import { getTokenRadius, TOKEN_MARGIN_PT } from '../shapes/tokenMetrics';
import { TokenShape, type TokenAppearance } from '../shapes/TokenShape';
import { SvgLayer } from '../SvgLayer';

/** On a smaller token the dial badge shrinks too, or it would look like another unit. */
const FULL_BADGE_TOKEN_RADIUS_PT = 15;
const MIN_BADGE_SCALE = 0.68;

/** Only primitives, so that `memo` skips a token whose unit is a new object with the same values. */
interface Props extends Required<TokenAppearance>, Base {
  unitId: string;
  label: string;
  dialValue: number | undefined;
  isOverlapping: boolean;
}

export const UnitToken = memo(function UnitToken(props: Props): ReactNode {
  const { unitId, label, dialValue, isOverlapping, x, y, baseRadiusIn, ...appearance } = props;
  const { camera } = useProjection();
  const center = toScreenPoint({ x, y }, camera);
  const tokenRadius = getTokenRadius({ baseRadiusIn }, camera);
  const badgeScale = clamp(tokenRadius / FULL_BADGE_TOKEN_RADIUS_PT, MIN_BADGE_SCALE, 1);
  // The dial value takes the lower corner that the facing arrow does not point to.
  const dialCenter = offsetByBearing(
    center,
    appearance.facingDeg > 90 && appearance.facingDeg < 180 ? 235 : 125,
    tokenRadius + 3 * badgeScale,
  );

  return (
    <DragFollower unitId={unitId}>
      <SvgLayer bounds={getCircleBounds(center, tokenRadius + TOKEN_MARGIN_PT)} label={label}>
        {isOverlapping && (
          <Circle
            cx={center.x}
            cy={center.y}
            r={tokenRadius + 6 * badgeScale}
            stroke={COLORS.warning}
            strokeWidth={2.5}
            strokeDasharray="5 3"
          />
        )}
        <TokenShape {...appearance} center={center} radius={baseRadiusIn * camera.scale} />
        {dialValue !== undefined && (
          <RoundBadge center={dialCenter} color={COLORS.primary} content={dialValue} scale={badgeScale} />
        )}
      </SvgLayer>
    </DragFollower>
  );
});
