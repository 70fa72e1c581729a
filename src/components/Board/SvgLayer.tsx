import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { expandBounds, intersectBounds, type Bounds } from '@/domain/geometry/bounds';
import { getViewportBounds, type ScreenPoint } from '@/domain/view/camera';

import { useProjection } from './ProjectionContext';

/** Points drawn beyond each side of the viewport, which a pan reveals before the layers are redrawn. */
export const OVERSCAN_PT = 96;

export const SVG_ORIGIN: ScreenPoint = { x: 0, y: 0 };

interface Props {
  /** The screen area that `children` cover. */
  bounds: Bounds;
  /** Where `SVG_ORIGIN` lies on screen. Children drawn about it keep their props when it moves. */
  origin?: ScreenPoint;
  /** Room around `bounds` for strokes. 0 cuts the drawing at `bounds`. */
  strokeMarginPt?: number;
  overscanPt?: number;
  /** Describes the drawing to screen readers. */
  label?: string;
  children: ReactNode;
}

/** An `<Svg>` in screen coordinates. Each is one bitmap on Android, so it is cut to the viewport. */
export function SvgLayer({
  bounds,
  origin = SVG_ORIGIN,
  strokeMarginPt = 4,
  overscanPt = OVERSCAN_PT,
  label,
  children,
}: Props): ReactNode {
  const { viewport, magnification } = useProjection();
  const area = intersectBounds(
    expandBounds(bounds, strokeMarginPt),
    expandBounds(getViewportBounds(viewport), overscanPt),
  );
  if (!area) return null;

  const left = Math.floor(area.minX);
  const top = Math.floor(area.minY);
  const width = Math.ceil(area.maxX) - left;
  const height = Math.ceil(area.maxY) - top;
  const frame = {
    left: left * magnification,
    top: top * magnification,
    width: width * magnification,
    height: height * magnification,
  };

  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={[styles.layer, frame]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${left - origin.x} ${top - origin.y} ${width} ${height}`}
        fill="none"
      >
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
