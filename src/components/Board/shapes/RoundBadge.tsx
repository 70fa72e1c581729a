import type { ReactNode } from 'react';
import { Circle, G, Path, Text as SvgText } from 'react-native-svg';

import { COLORS, FONTS } from '@/constants/designTokens';
import type { ScreenPoint } from '@/domain/view/camera';

export const ROUND_BADGE_RADIUS_PT = 8.5;

/** Stroked symbols about the origin. */
const SYMBOL_PATHS = {
  clear: 'M-3.5 0.2L-1 2.8L3.6 -2.6',
  partial: 'M-3.5 0H3.5',
  blocked: 'M-2.8 -2.8L2.8 2.8M-2.8 2.8L2.8 -2.8',
  rotate: 'M3.4 1A3.5 3.5 0 1 1 2.2 -2.8M2.8 -4.6V-2.2H0.4',
};

interface Props {
  center: ScreenPoint;
  color: string;
  content: keyof typeof SYMBOL_PATHS | number;
  scale?: number;
}

/** A small disc with a symbol or a number: a dial value, a sight verdict or a handle. */
export function RoundBadge({ center, color, content, scale = 1 }: Props): ReactNode {
  return (
    <G transform={`translate(${center.x} ${center.y}) scale(${scale})`}>
      <Circle r={ROUND_BADGE_RADIUS_PT} fill={color} stroke={COLORS.board} strokeWidth={1.5} />
      {typeof content === 'number' ? (
        <SvgText
          y={3.9}
          fill={COLORS.background}
          fontFamily={FONTS.monoBold}
          fontSize={content < 10 ? 12 : 10}
          textAnchor="middle"
        >
          {String(content)}
        </SvgText>
      ) : (
        <Path
          d={SYMBOL_PATHS[content]}
          fill="none"
          stroke={COLORS.background}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </G>
  );
}
