import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { COLORS } from '@/constants/designTokens';
import type { EdgeGuide } from '@/domain/board/edgeGuides';
import { getPointBounds } from '@/domain/geometry/bounds';
import { toScreenPoint } from '@/domain/view/camera';

import { useProjection } from '../ProjectionContext';
import { SvgLayer } from '../SvgLayer';
import { createLinePath } from '../svgPaths';

interface Props {
  guides: EdgeGuide[];
}

/** A dot marks the measured point. Each guide is its own layer, whose bitmap is only a few points wide. */
export function GuideLines({ guides }: Props): ReactNode {
  const { camera } = useProjection();
  return guides.map((guide, index) => {
    const [start, end] = [guide.start, guide.end].map((point) => toScreenPoint(point, camera));
    return (
      <SvgLayer key={index} bounds={getPointBounds([start, end])}>
        <Path
          d={createLinePath([start, end])}
          stroke={COLORS.primary}
          strokeOpacity={0.75}
          strokeWidth={0.8}
          strokeDasharray="3 3"
        />
        <Circle cx={end.x} cy={end.y} r={2} fill={COLORS.primary} />
      </SvgLayer>
    );
  });
}
