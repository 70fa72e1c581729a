import { memo, useMemo, type ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { COLORS } from '@/constants/designTokens';
import { getBoardBounds } from '@/domain/board/boardArea';
import type { Layout } from '@/domain/board/shapes';
import type { BoardSize } from '@/domain/board/types';
import { getBoundsCorners } from '@/domain/geometry/bounds';
import { toScreenBounds, toScreenPoint, type Camera } from '@/domain/view/camera';

import { MarkerShape } from './MarkerShape';
import { TerrainShape } from './TerrainShape';
import { createLinePath, createPolygonPath } from '../svgPaths';

const MAJOR_GRID_STEP_IN = 3;

/** The parts of a board that do not move during play. */
export interface BackgroundProps extends Layout, BoardSize {
  showGrid: boolean;
  showTextures: boolean;
}

function createGridPath({ widthIn, heightIn }: BoardSize, stepIn: number, camera: Camera): string {
  let path = '';
  for (let x = stepIn; x < widthIn; x += stepIn) {
    path += createLinePath([toScreenPoint({ x, y: 0 }, camera), toScreenPoint({ x, y: heightIn }, camera)]);
  }
  for (let y = stepIn; y < heightIn; y += stepIn) {
    path += createLinePath([toScreenPoint({ x: 0, y }, camera), toScreenPoint({ x: widthIn, y }, camera)]);
  }
  return path;
}

const ScaledBackground = memo(function ScaledBackground({
  widthIn,
  heightIn,
  terrain,
  markers,
  showGrid,
  showTextures,
  scale,
}: BackgroundProps & { scale: number }): ReactNode {
  const camera = useMemo(() => ({ scale, offsetX: 0, offsetY: 0 }), [scale]);
  const size = { widthIn, heightIn };
  const edgePath = createPolygonPath(getBoundsCorners(toScreenBounds(getBoardBounds(size), camera)));
  const zones = markers.filter((marker) => marker.type !== 'objective');
  const objectives = markers.filter((marker) => marker.type === 'objective');

  return (
    <>
      <Path d={edgePath} fill={COLORS.board} />
      {showGrid && <Path d={createGridPath(size, 1, camera)} stroke={COLORS.gridMinor} />}
      {showGrid && <Path d={createGridPath(size, MAJOR_GRID_STEP_IN, camera)} stroke={COLORS.gridMajor} />}
      {zones.map((zone) => (
        <MarkerShape key={zone.id} marker={zone} camera={camera} />
      ))}
      <Path d={edgePath} fill="none" stroke={COLORS.borderStrong} strokeWidth={1.5} strokeLinejoin="round" />
      {terrain.map((piece) => (
        <TerrainShape key={piece.id} piece={piece} camera={camera} showTextures={showTextures} />
      ))}
      {objectives.map((objective) => (
        <MarkerShape key={objective.id} marker={objective} camera={camera} />
      ))}
    </>
  );
});

/** The camera's offset is one transform, so that a pan changes no path. */
export function BoardBackground({ camera, ...background }: BackgroundProps & { camera: Camera }): ReactNode {
  return (
    <G transform={`translate(${camera.offsetX} ${camera.offsetY})`}>
      <ScaledBackground {...background} scale={camera.scale} />
    </G>
  );
}
