import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { COLORS, OPACITY } from '@/constants/designTokens';
import type { ThreatMap } from '@/domain/analysis/threatMap';
import { getBoardBounds } from '@/domain/board/boardArea';
import type { BoardSize, TerrainPiece } from '@/domain/board/types';
import { getOutline } from '@/domain/geometry/outline';
import { isBlockingPiece } from '@/domain/rules/blockerIndex';
import { toScreenBounds, toScreenPoint } from '@/domain/view/camera';

import { useProjection } from '../ProjectionContext';
import { SvgLayer } from '../SvgLayer';
import { createOutlinePath, createPolygonPath } from '../svgPaths';

interface Props extends BoardSize {
  map: ThreatMap;
  /** Its blocking pieces are outlined again above the shading, which would wash them out. */
  terrain: TerrainPiece[];
}

/** The levels are translucent and nested, so more enemies give a deeper red. */
export function ThreatLayer({ map, terrain, widthIn, heightIn }: Props): ReactNode {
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
      {terrain.filter(isBlockingPiece).map((piece) => (
        <Path key={piece.id} d={createOutlinePath(getOutline(piece), camera)} stroke={COLORS.terrainEdge} />
      ))}
    </SvgLayer>
  );
}
