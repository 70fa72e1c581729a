import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { COLORS, OPACITY } from '@/constants/designTokens';
import type { ThreatMap } from '@/domain/analysis/threatMap';
import { getBoardBounds } from '@/domain/board/boardArea';
import type { BoardSize } from '@/domain/board/types';
import { toScreenBounds, toScreenPoint } from '@/domain/view/camera';

import { useProjection } from '../ProjectionContext';
import { SvgLayer } from '../SvgLayer';
import { createPolygonPath } from '../svgPaths';

interface Props extends BoardSize {
  map: ThreatMap;
}

/** The levels are translucent and nested, so more enemies give a deeper red. */
export function ThreatLayer({ map, widthIn, heightIn }: Props): ReactNode {
  const { t } = useTranslation();
  const { camera } = useProjection();

  return (
    <SvgLayer
      bounds={toScreenBounds(getBoardBounds({ widthIn, heightIn }), camera)}
      strokeMarginPt={0}
      label={t('threat.map')}
    >
      {map.levels
        .filter((rings) => rings.length > 0)
        .map((rings, level) => (
          <Path
            key={level}
            d={rings
              .map((ring) => createPolygonPath(ring.map((point) => toScreenPoint(point, camera))))
              .join('')}
            fill={COLORS.danger}
            fillOpacity={OPACITY.threatLevel}
            fillRule="evenodd"
          />
        ))}
    </SvgLayer>
  );
}
