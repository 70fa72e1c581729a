import type { ReactNode } from 'react';

import { COLORS } from '@/constants/designTokens';
import type { EdgeGuide } from '@/domain/board/edgeGuides';

import { LineLayer } from './LineLayer';

interface Props {
  guides: EdgeGuide[];
}

/** Each guide is its own layer, since a level or upright line needs only a sliver of a bitmap. */
export function GuideLines({ guides }: Props): ReactNode {
  return guides.map((guide, index) => (
    <LineLayer key={index} segments={[guide]} stroke={COLORS.primary} strokeDasharray="3 3" />
  ));
}
