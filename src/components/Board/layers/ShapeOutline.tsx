import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { getOutline, getOutlineBounds, type Geometry } from '@/domain/geometry/outline';
import { toScreenBounds } from '@/domain/view/camera';

import { useProjection } from '../ProjectionContext';
import { SvgLayer } from '../SvgLayer';
import { createOutlinePath } from '../svgPaths';

interface Props {
  geometry: Geometry;
  color: string;
}

/** Marks a selected, dragged or blocking shape. */
export function ShapeOutline({ geometry, color }: Props): ReactNode {
  const { camera } = useProjection();
  const outline = getOutline(geometry);
  return (
    <SvgLayer bounds={toScreenBounds(getOutlineBounds(outline), camera)}>
      <Path
        d={createOutlinePath(outline, camera)}
        fill={color}
        fillOpacity={0.16}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </SvgLayer>
  );
}
