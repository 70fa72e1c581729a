import { memo, type ReactNode } from 'react';
import { Circle } from 'react-native-svg';

import { COLORS } from '@/constants/designTokens';
import type { Base } from '@/domain/board/types';
import { getCircleBounds } from '@/domain/geometry/bounds';
import { offsetByBearing } from '@/domain/geometry/point';
import { toScreenPoint } from '@/domain/view/camera';

import { DragFollower } from '../gestures/DragFollower';
import { useProjection } from '../ProjectionContext';
import { RoundBadge } from '../shapes/RoundBadge';
import { getTokenRadius, TOKEN_MARGIN_PT } from '../shapes/tokenMetrics';
import { TokenShape, type TokenAppearance } from '../shapes/TokenShape';
import { SvgLayer } from '../SvgLayer';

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
  // The dial value takes the lower corner that the facing arrow does not point to.
  const dialCenter = offsetByBearing(
    center,
    appearance.facingDeg > 90 && appearance.facingDeg < 180 ? 235 : 125,
    tokenRadius + 4,
  );

  return (
    <DragFollower unitId={unitId}>
      <SvgLayer bounds={getCircleBounds(center, tokenRadius + TOKEN_MARGIN_PT)} label={label}>
        {isOverlapping && (
          <Circle
            cx={center.x}
            cy={center.y}
            r={tokenRadius + 7}
            stroke={COLORS.warning}
            strokeWidth={2.5}
            strokeDasharray="5 3"
          />
        )}
        <TokenShape {...appearance} center={center} radius={baseRadiusIn * camera.scale} />
        {dialValue !== undefined && (
          <RoundBadge center={dialCenter} color={COLORS.primary} content={dialValue} />
        )}
      </SvgLayer>
    </DragFollower>
  );
});
