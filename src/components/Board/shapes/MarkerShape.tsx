import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { COLORS, SIDE_COLORS } from '@/constants/designTokens';
import { getZoneSide } from '@/domain/board/shapes';
import type { Marker } from '@/domain/board/types';
import { getBoundsSize } from '@/domain/geometry/bounds';
import { getOutline, getOutlineBounds, getPivot } from '@/domain/geometry/outline';
import { toScreenPoint, type Camera } from '@/domain/view/camera';

import { createOutlinePath } from '../svgPaths';

/** A flag that fits a circle of `FLAG_DIAMETER` about the origin. */
const FLAG_PATH = 'M-3 6V-6L6 -2.5L-1.6 0.8V6Z';
const FLAG_DIAMETER = 20;
const MAX_FLAG_SCALE = 1.6;

interface Props {
  marker: Pick<Marker, 'type' | 'geometry'>;
  camera: Camera;
}

export function MarkerShape({ marker, camera }: Props): ReactNode {
  const outline = getOutline(marker.geometry);
  const path = createOutlinePath(outline, camera);
  const side = getZoneSide(marker.type);
  if (side) {
    const color = SIDE_COLORS[side];
    return (
      <Path
        d={path}
        fill={color}
        fillOpacity={0.1}
        stroke={color}
        strokeOpacity={0.55}
        strokeDasharray="6 4"
      />
    );
  }

  const { x, y } = toScreenPoint(getPivot(marker.geometry), camera);
  const widthPt = getBoundsSize(getOutlineBounds(outline)).width * camera.scale;
  const flagScale = Math.min(widthPt / FLAG_DIAMETER, MAX_FLAG_SCALE);
  return (
    <G fill={COLORS.objective}>
      <Path d={path} fillOpacity={0.16} stroke={COLORS.objective} strokeWidth={1.2} strokeDasharray="4 2.5" />
      <Path d={FLAG_PATH} transform={`translate(${x} ${y}) scale(${flagScale})`} />
    </G>
  );
}
