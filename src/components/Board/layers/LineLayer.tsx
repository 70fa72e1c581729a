import type { ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';

import { getPointBounds } from '@/domain/geometry/bounds';
import type { Segment } from '@/domain/geometry/segment';
import { toScreenPoint } from '@/domain/view/camera';

import { useProjection } from '../ProjectionContext';
import { SvgLayer } from '../SvgLayer';
import { createLinePath } from '../svgPaths';

interface Props extends Pick<PathProps, 'stroke' | 'strokeWidth' | 'strokeOpacity' | 'strokeDasharray'> {
  segments: Segment[];
  label?: string;
}

export function LineLayer({ segments, label, ...strokeProps }: Props): ReactNode {
  const { camera } = useProjection();
  if (segments.length === 0) return null;
  const lines = segments.map(({ start, end }) => [toScreenPoint(start, camera), toScreenPoint(end, camera)]);

  return (
    <SvgLayer bounds={getPointBounds(lines.flat())} label={label}>
      <Path d={lines.map(createLinePath).join('')} {...strokeProps} />
    </SvgLayer>
  );
}
