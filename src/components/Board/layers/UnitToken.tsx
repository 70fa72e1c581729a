import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle } from 'react-native-svg';

import { COLORS } from '@/constants/designTokens';
import type { Base } from '@/domain/board/types';
import { getCircleBounds } from '@/domain/geometry/bounds';
import { clamp, offsetByBearing } from '@/domain/geometry/point';
import type { DisplayUnit } from '@/domain/preferences';
import { toScreenPoint } from '@/domain/view/camera';
import { formatUnitPosition, joinParts } from '@/i18n/formatText';

import { DragFollower } from '../gestures/DragFollower';
import { useProjection } from '../ProjectionContext';
import { RoundBadge } from '../shapes/RoundBadge';
import { getTokenRadius, TOKEN_MARGIN_PT } from '../shapes/tokenMetrics';
import { TokenShape, type TokenAppearance } from '../shapes/TokenShape';
import { SVG_ORIGIN, SvgLayer } from '../SvgLayer';

/** On a smaller token the dial badge shrinks too, or it would look like another unit. */
const FULL_BADGE_TOKEN_RADIUS_PT = 15;
const MIN_BADGE_SCALE = 0.68;

interface TokenState extends Required<TokenAppearance> {
  dialValue: number | undefined;
  isOverlapping: boolean;
}

interface DrawingProps extends TokenState {
  baseRadius: number;
  tokenRadius: number;
}

/** Drawn about the origin, so that a pan or a move does not render it again. */
const TokenDrawing = memo(function TokenDrawing(props: DrawingProps): ReactNode {
  const { dialValue, isOverlapping, baseRadius, tokenRadius, ...appearance } = props;
  const badgeScale = clamp(tokenRadius / FULL_BADGE_TOKEN_RADIUS_PT, MIN_BADGE_SCALE, 1);
  // The dial value takes the lower corner that the facing arrow does not point to.
  const dialCenter = offsetByBearing(
    SVG_ORIGIN,
    appearance.facingDeg > 90 && appearance.facingDeg < 180 ? 235 : 125,
    tokenRadius + 3 * badgeScale,
  );

  return (
    <>
      {isOverlapping && (
        <Circle
          r={tokenRadius + 6 * badgeScale}
          stroke={COLORS.warning}
          strokeWidth={2.5}
          strokeDasharray="5 3"
        />
      )}
      <TokenShape {...appearance} center={SVG_ORIGIN} radius={baseRadius} />
      {dialValue !== undefined && (
        <RoundBadge center={dialCenter} color={COLORS.primary} content={dialValue} scale={badgeScale} />
      )}
    </>
  );
});

/** Only primitives, so that `memo` skips a token whose unit is a new object with the same values. */
interface Props extends TokenState, Base {
  unitId: string;
  name: string;
  displayUnit: DisplayUnit;
}

export const UnitToken = memo(function UnitToken(props: Props): ReactNode {
  const { unitId, name, displayUnit, x, y, baseRadiusIn, ...state } = props;
  const { t } = useTranslation();
  const { camera } = useProjection();
  const center = toScreenPoint({ x, y }, camera);
  const tokenRadius = getTokenRadius({ baseRadiusIn }, camera);
  const label = joinParts(
    formatUnitPosition(name, { x, y }, displayUnit, t),
    state.dialValue !== undefined && t('board.tokenDial', { value: state.dialValue }),
    state.destroyed && t('play.destroyed'),
    state.isOverlapping && t('play.overlapping'),
  );

  return (
    <DragFollower unitId={unitId}>
      <SvgLayer bounds={getCircleBounds(center, tokenRadius + TOKEN_MARGIN_PT)} origin={center} label={label}>
        <TokenDrawing {...state} baseRadius={baseRadiusIn * camera.scale} tokenRadius={tokenRadius} />
      </SvgLayer>
    </DragFollower>
  );
});
