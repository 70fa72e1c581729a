import { RULER_SIZE_PT } from '@/components/Board/labels/EdgeRulers';
import { getBoundsSize, type Bounds, type Size } from '@/domain/geometry/bounds';
import type { TurnStep } from '@/domain/timeline/turnStep';
import { fitCamera, type Camera } from '@/domain/view/camera';
import type { BoardScene } from '@/domain/view/scene';
import type { PixelSize } from '@/services/types';

import { layOutLegend } from './legendLayout';

const IMAGE_LONG_SIDE_PX = 2048;
/** The picture is composed at this size on every device, then magnified, so it looks the same on all. */
const MAP_LONG_SIDE_PT = 560;
const MAP_END_MARGIN_PT = 16;

/** What an exported image shows. */
export interface Picture {
  scene: BoardScene;
  /** The pictured part of the board, in inches. */
  area: Bounds;
  /** The moment that the legend names, or null for no legend. */
  legendTurnStep: TurnStep | null;
}

interface PictureLayout {
  size: Size;
  mapSize: Size;
  camera: Camera;
}

export function layOutPicture({ scene, area, legendTurnStep }: Picture): PictureLayout {
  const areaSize = getBoundsSize(area);
  const scale = MAP_LONG_SIDE_PT / Math.max(areaSize.width, areaSize.height);
  const maxX = RULER_SIZE_PT + (legendTurnStep ? MAP_LONG_SIDE_PT : areaSize.width * scale);
  const maxY = RULER_SIZE_PT + areaSize.height * scale;
  const mapSize = {
    width: Math.round(maxX + MAP_END_MARGIN_PT),
    height: Math.round(maxY + MAP_END_MARGIN_PT),
  };
  const legendHeight = legendTurnStep ? layOutLegend(scene.position, mapSize.width).height : 0;

  return {
    size: { width: mapSize.width, height: mapSize.height + legendHeight },
    mapSize,
    camera: fitCamera(area, { minX: RULER_SIZE_PT, minY: RULER_SIZE_PT, maxX, maxY }),
  };
}

export function getImageSize({ width, height }: Size): PixelSize {
  const pixelsPerPoint = IMAGE_LONG_SIDE_PX / Math.max(width, height);
  return { widthPx: Math.round(width * pixelsPerPoint), heightPx: Math.round(height * pixelsPerPoint) };
}
