import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { createLinePath, createSectorPath } from '@/components/Board/svgPaths';
import { COLORS } from '@/constants/designTokens';
import { offsetByBearing } from '@/domain/geometry/point';

export const DIAL_SIZE = 296;
export const DIAL_CENTER = { x: DIAL_SIZE / 2, y: DIAL_SIZE / 2 };
export const DIAL_INNER_RADIUS = 60;
export const DIAL_OUTER_RADIUS = 130;

/** Returns `count` evenly spaced radial lines, the first at `startDeg`. */
function createRadialLinesPath(
  count: number,
  startDeg: number,
  innerRadius: number,
  outerRadius: number,
): string {
  return Array.from({ length: count }, (_, index) => startDeg + (360 * index) / count)
    .map((bearingDeg) =>
      createLinePath(
        [innerRadius, outerRadius].map((radius) => offsetByBearing(DIAL_CENTER, bearingDeg, radius)),
      ),
    )
    .join('');
}

interface Props {
  stepCount: number;
  highlightedIndex: number;
}

export function DialFace({ stepCount, highlightedIndex }: Props): ReactNode {
  const stepDeg = 360 / stepCount;
  const center = { cx: DIAL_CENTER.x, cy: DIAL_CENTER.y };

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${DIAL_SIZE} ${DIAL_SIZE}`}>
      <Path d={createRadialLinesPath(60, 0, 139, 142)} stroke={COLORS.borderStrong} />
      <Path d={createRadialLinesPath(12, 0, 138, 146)} stroke={COLORS.textMuted} strokeWidth={1.5} />
      <Circle {...center} r={DIAL_OUTER_RADIUS} fill={COLORS.background} stroke={COLORS.border} />
      <Path
        d={createSectorPath(DIAL_CENTER, DIAL_OUTER_RADIUS + 0.5, highlightedIndex * stepDeg, stepDeg)}
        fill={COLORS.primary}
      />
      {stepCount > 1 && (
        <Path
          d={createRadialLinesPath(stepCount, stepDeg / 2, 0, DIAL_OUTER_RADIUS + 2)}
          stroke={COLORS.surface}
          strokeWidth={6}
        />
      )}
      <Circle {...center} r={DIAL_INNER_RADIUS} fill={COLORS.surface} />
    </Svg>
  );
}
