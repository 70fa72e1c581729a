import { useMemo, useState } from 'react';

import { SIZES, SPACING } from '@/constants/designTokens';
import { getBoardBounds } from '@/domain/board/boardArea';
import type { BoardSize } from '@/domain/board/types';
import {
  containsPoint,
  expandBounds,
  getBoundsCorners,
  intersectBounds,
  type Bounds,
  type Size,
} from '@/domain/geometry/bounds';
import type { Point } from '@/domain/geometry/point';
import { centerCamera, fitCamera, getVisibleBounds, type Camera } from '@/domain/view/camera';

import { MOVE_PAD_SIZE } from './gestures/MovePad';
import { RULER_SIZE_PT } from './labels/EdgeRulers';
import { OVERSCAN_PT } from './SvgLayer';

const ZOOM_IN_FACTOR = 2.25;

export interface BoardView {
  boardSize: BoardSize;
  /** Zero until the first layout. */
  viewport: Size;
  camera: Camera;
  fittedCamera: Camera;
  isFitted: boolean;
  /** Whether part of the board lies outside the area that layers draw. */
  isCropped: boolean;
  /** The part of the board on screen, in inches. */
  visibleArea: Bounds;
  /** Half of the minimum touch target at the current zoom. */
  touchRadiusIn: number;
  setViewport: (viewport: Size) => void;
  setCamera: (camera: Camera) => void;
  fitToScreen: () => void;
  zoomInOn: (point: Point) => void;
  /** Centres `point` if it is off screen. */
  revealPoint: (point: Point) => void;
}

/** Fits the board between its rulers and the controls that float at the bottom. */
export function getFittedCamera(board: BoardSize, { width, height }: Size): Camera {
  const area = {
    minX: RULER_SIZE_PT,
    minY: RULER_SIZE_PT,
    maxX: width - SPACING.md,
    maxY: height - MOVE_PAD_SIZE.height,
  };
  return fitCamera(getBoardBounds(board), area);
}

/** Holds the committed camera of a board screen. It follows the viewport until the user pans or zooms. */
export function useBoardView({ widthIn, heightIn }: BoardSize): BoardView {
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const [userCamera, setUserCamera] = useState<Camera | null>(null);
  // React Compiler would recreate these two with `userCamera`, which would redraw the overview after every pan.
  const boardSize = useMemo(() => ({ widthIn, heightIn }), [widthIn, heightIn]);
  const fittedCamera = useMemo(() => getFittedCamera(boardSize, viewport), [boardSize, viewport]);
  const boardBounds = getBoardBounds(boardSize);
  const camera = userCamera ?? fittedCamera;
  const visibleBounds = getVisibleBounds(camera, viewport);
  const drawnBounds = expandBounds(visibleBounds, OVERSCAN_PT / camera.scale);

  function centerOn(point: Point, scale: number): void {
    setUserCamera(centerCamera(point, scale, boardSize, viewport));
  }

  return {
    boardSize,
    viewport,
    camera,
    fittedCamera,
    isFitted: userCamera === null,
    isCropped: !getBoundsCorners(boardBounds).every((corner) => containsPoint(drawnBounds, corner)),
    visibleArea: intersectBounds(visibleBounds, boardBounds) ?? boardBounds,
    touchRadiusIn: SIZES.touchTarget / 2 / camera.scale,
    setViewport,
    setCamera: setUserCamera,
    fitToScreen: () => setUserCamera(null),
    zoomInOn: (point) => centerOn(point, camera.scale * ZOOM_IN_FACTOR),
    revealPoint: (point) => {
      if (!containsPoint(visibleBounds, point)) centerOn(point, camera.scale);
    },
  };
}
