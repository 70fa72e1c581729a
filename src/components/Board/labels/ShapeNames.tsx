import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { COLORS, SIDE_COLORS } from '@/constants/designTokens';
import { getBoardCenter } from '@/domain/board/boardArea';
import { getShapes, getZoneSide, type BoardShape, type Layout } from '@/domain/board/shapes';
import type { BoardSize, TerrainPiece } from '@/domain/board/types';
import { getBoundsCenter, getBoundsCorners } from '@/domain/geometry/bounds';
import { getOutline, getOutlineBounds, getPivot, measureDepthInOutline } from '@/domain/geometry/outline';
import { measureDistance } from '@/domain/geometry/point';
import {
  toBoardPoint,
  toScreenBounds,
  toScreenPoint,
  type Camera,
  type ScreenPoint,
} from '@/domain/view/camera';
import { getShapeName } from '@/i18n/formatText';

import { BoardText } from './BoardText';
import { estimateTextWidth } from './textMetrics';
import { useProjection } from '../ProjectionContext';

const CORNER_INSET_PT = { x: 8, y: 13 };
const TEXT_HALF_HEIGHT_PT = 6.5;

/** Returns where `text` fits inside `shape`: the outermost corner of a zone or the centre of a piece. */
function findNameCenter(
  shape: BoardShape,
  text: string,
  board: BoardSize,
  camera: Camera,
): ScreenPoint | undefined {
  const outline = getOutline(shape.geometry);
  const bounds = toScreenBounds(getOutlineBounds(outline), camera);
  const halfWidth = estimateTextWidth(text) / 2;
  const corners = getBoundsCorners({
    minX: bounds.minX + halfWidth + CORNER_INSET_PT.x,
    maxX: bounds.maxX - halfWidth - CORNER_INSET_PT.x,
    minY: bounds.minY + CORNER_INSET_PT.y,
    maxY: bounds.maxY - CORNER_INSET_PT.y,
  });
  const boardCenter = toScreenPoint(getBoardCenter(board), camera);
  const measureOffset = (corner: ScreenPoint): number => Math.round(measureDistance(corner, boardCenter));
  const zoneCandidates = getZoneSide(shape.role)
    ? corners.sort((first, second) => measureOffset(second) - measureOffset(first) || first.x - second.x)
    : [];

  const endOffset = halfWidth - TEXT_HALF_HEIGHT_PT;
  const hasRoom = (point: ScreenPoint): boolean =>
    measureDepthInOutline(toBoardPoint(point, camera), outline) * camera.scale >= TEXT_HALF_HEIGHT_PT;
  return [...zoneCandidates, getBoundsCenter(bounds)].find(({ x, y }) =>
    [0, -endOffset, endOffset].every((offset) => hasRoom({ x: x + offset, y })),
  );
}

/** Writes the name of each shape that has room for it. */
export function ShapeNames({ terrain, markers, widthIn, heightIn }: Layout & BoardSize): ReactNode {
  const { t } = useTranslation();
  const { camera } = useProjection();
  const objectiveCenters = markers
    .filter((marker) => marker.type === 'objective')
    .map((marker) => getPivot(marker.geometry));
  const holdsObjective = (piece: TerrainPiece): boolean => {
    const outline = getOutline(piece);
    return objectiveCenters.some((center) => measureDepthInOutline(center, outline) > 0);
  };
  const namedTerrain = terrain.filter((piece) => !piece.destroyed && !holdsObjective(piece));
  const zones = markers.filter((marker) => marker.type !== 'objective');

  return getShapes({ terrain: namedTerrain, markers: zones }).map((shape) => {
    const side = getZoneSide(shape.role);
    const text = side ? shape.label || getShapeName(shape, t).toUpperCase() : shape.label;
    const center = text ? findNameCenter(shape, text, { widthIn, heightIn }, camera) : undefined;
    return (
      center && (
        <BoardText
          key={shape.id}
          text={text}
          center={center}
          color={side ? SIDE_COLORS[side] : COLORS.text}
          font={side ? 'mono' : 'system'}
        />
      )
    );
  });
}
