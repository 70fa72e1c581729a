import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, Path } from 'react-native-svg';

import { COLORS } from '@/constants/designTokens';
import type { HeightClass, TerrainPiece } from '@/domain/board/types';
import { getOutline, getOutlineBounds } from '@/domain/geometry/outline';
import { isBlockingPiece } from '@/domain/rules/blockerIndex';
import { toScreenBounds, type Camera } from '@/domain/view/camera';

import { createHatchPath, createOutlinePath } from '../svgPaths';

const HATCH_SPACING_PT = 7;
const INSET_PT = 3;
const HEIGHT_COLORS: Record<HeightClass, { fill: string; stroke: string }> = {
  low: { fill: COLORS.terrainLow, stroke: COLORS.terrainDetail },
  medium: { fill: COLORS.terrainMedium, stroke: COLORS.textMuted },
  tall: { fill: COLORS.terrainTall, stroke: COLORS.terrainEdge },
};

interface Props {
  piece: Omit<TerrainPiece, 'id' | 'label'>;
  camera: Camera;
  /** Without its shadow, inset and hatching, a piece is one SVG element and not six or seven. */
  showTextures?: boolean;
}

/** A dashed edge marks every piece that does not block sight. */
export function TerrainShape({ piece, camera, showTextures = true }: Props): ReactNode {
  const clipId = useId();
  const outline = getOutline(piece);
  const path = createOutlinePath(outline, camera);
  const dashPattern = isBlockingPiece(piece) ? undefined : '4 3';

  if (piece.destroyed)
    return <Path d={path} fill="none" stroke={COLORS.terrainDetail} strokeDasharray="1.5 4" />;

  const { fill, stroke } = HEIGHT_COLORS[piece.heightClass];
  if (!showTextures || piece.heightClass === 'medium')
    return <Path d={path} fill={fill} stroke={stroke} strokeDasharray={dashPattern} />;

  const clipPath = `url(#${clipId})`;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      {piece.heightClass === 'tall' ? (
        <>
          <Path d={path} transform="translate(2 2.5)" fill={COLORS.shadow} fillOpacity={0.8} />
          <Path
            d={path}
            clipPath={clipPath}
            fill={fill}
            stroke={COLORS.terrainDetail}
            strokeWidth={2 * INSET_PT + 2}
          />
          <Path d={path} clipPath={clipPath} fill="none" stroke={fill} strokeWidth={2 * INSET_PT} />
        </>
      ) : (
        <>
          <Path d={path} fill={fill} />
          <Path
            d={createHatchPath(toScreenBounds(getOutlineBounds(outline), camera), HATCH_SPACING_PT)}
            clipPath={clipPath}
            fill="none"
            stroke={COLORS.border}
          />
        </>
      )}
      <Path d={path} fill="none" stroke={stroke} strokeDasharray={dashPattern} />
    </>
  );
}
