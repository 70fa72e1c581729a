import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { COLORS } from '@/constants/designTokens';
import type { TerrainPiece } from '@/domain/board/types';
import { getOutline, getOutlineBounds } from '@/domain/geometry/outline';
import { toScreenBounds, type Camera } from '@/domain/view/camera';

import { createHatchPath, createOutlinePath } from '../svgPaths';

const HATCH_SPACING_PT = 7;
const INSET_PT = 3;

interface Props {
  piece: Omit<TerrainPiece, 'id' | 'label'>;
  camera: Camera;
}

/** A dashed edge marks every piece that does not block sight. */
export function TerrainShape({ piece, camera }: Props): ReactNode {
  const clipId = useId();
  const outline = getOutline(piece);
  const path = createOutlinePath(outline, camera);
  const dashPattern = piece.blocksLos && piece.heightClass !== 'low' ? undefined : '4 3';

  if (piece.destroyed)
    return <Path d={path} fill="none" stroke={COLORS.terrainDetail} strokeDasharray="1.5 4" />;
  if (piece.heightClass === 'medium') {
    return (
      <Path d={path} fill={COLORS.terrainMedium} stroke={COLORS.textMuted} strokeDasharray={dashPattern} />
    );
  }

  const isTall = piece.heightClass === 'tall';
  return (
    <G fill="none">
      <Defs>
        <ClipPath id={clipId}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      {isTall && <Path d={path} transform="translate(2 2.5)" fill={COLORS.shadow} fillOpacity={0.8} />}
      <Path d={path} fill={isTall ? COLORS.terrainTall : COLORS.terrainLow} />
      <G clipPath={`url(#${clipId})`}>
        {isTall ? (
          <>
            <Path d={path} stroke={COLORS.terrainDetail} strokeWidth={2 * INSET_PT + 2} />
            <Path d={path} stroke={COLORS.terrainTall} strokeWidth={2 * INSET_PT} />
          </>
        ) : (
          <Path
            d={createHatchPath(toScreenBounds(getOutlineBounds(outline), camera), HATCH_SPACING_PT)}
            stroke={COLORS.border}
          />
        )}
      </G>
      <Path
        d={path}
        stroke={isTall ? COLORS.terrainEdge : COLORS.terrainDetail}
        strokeDasharray={dashPattern}
      />
    </G>
  );
}
