import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';

import { COLORS, SIZES } from '@/constants/designTokens';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = SIZES.icon, color = COLORS.text }: Props): ReactNode {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}
