import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { COLORS } from '@/constants/designTokens';

import { TokenShape, type TokenAppearance } from './shapes/TokenShape';

const CENTER = { x: 0, y: 0 };
const RADII = { mech: 14, drone: 11 };

interface Props {
  unit: Pick<TokenAppearance, 'type' | 'side' | 'destroyed'>;
  badge?: string;
  size?: number;
  isSelected?: boolean;
}

/** A unit's token as an icon, outside the board. */
export function UnitGlyph({ unit, badge, size = 44, isSelected = false }: Props): ReactNode {
  const { type, side, destroyed } = unit;
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width="100%" height="100%" viewBox="-22 -22 44 44">
        {isSelected && <Circle r={RADII[type] + 3.5} fill="none" stroke={COLORS.text} strokeWidth={1.8} />}
        <TokenShape
          center={CENTER}
          radius={RADII[type]}
          type={type}
          side={side}
          facingDeg={0}
          destroyed={destroyed}
          badge={badge}
        />
      </Svg>
    </View>
  );
}
