import type { BoardSize } from '../board/types';
import { getBoundsCenter, getBoundsSize, type Bounds, type Size } from '../geometry/bounds';
import { clamp, interpolatePoint, measureDistance, type Point } from '../geometry/point';

/** A position in points from the top-left corner of the board's viewport. */
export type ScreenPoint = Point;

/** Maps inches to points: `screen = board × scale + offset`. */
export interface Camera {
  scale: number;
  offsetX: number;
  offsetY: number;
}

export type TouchPair = [ScreenPoint, ScreenPoint];

/** For drawings whose coordinates are already points. */
export const IDENTITY_CAMERA: Camera = { scale: 1, offsetX: 0, offsetY: 0 };

const MAX_SCALE = 120;
/** The board never gets smaller than this fraction of the size that fills the viewport. */
const MIN_FILL_FRACTION = 0.6;
/** Points of the board that stay inside the viewport on each axis. */
const MIN_VISIBLE_PT = 64;

export function toScreenPoint(point: Point, camera: Camera): ScreenPoint {
  'worklet';
  return { x: point.x * camera.scale + camera.offsetX, y: point.y * camera.scale + camera.offsetY };
}

export function toBoardPoint(point: ScreenPoint, camera: Camera): Point {
  'worklet';
  return { x: (point.x - camera.offsetX) / camera.scale, y: (point.y - camera.offsetY) / camera.scale };
}

export function toScreenBounds(bounds: Bounds, camera: Camera): Bounds {
  const min = toScreenPoint({ x: bounds.minX, y: bounds.minY }, camera);
  const max = toScreenPoint({ x: bounds.maxX, y: bounds.maxY }, camera);
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

export function getViewportBounds(viewport: Size): Bounds {
  return { minX: 0, minY: 0, maxX: viewport.width, maxY: viewport.height };
}

/** Returns the area, in inches, that `viewport` shows. It can extend past the board. */
export function getVisibleBounds(camera: Camera, viewport: Size): Bounds {
  const min = toBoardPoint({ x: 0, y: 0 }, camera);
  const max = toBoardPoint({ x: viewport.width, y: viewport.height }, camera);
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

/** Returns the camera of `scale` that shows `boardPoint` at `screenPoint`. */
function anchorCamera(boardPoint: Point, screenPoint: ScreenPoint, scale: number): Camera {
  'worklet';
  return {
    scale,
    offsetX: screenPoint.x - boardPoint.x * scale,
    offsetY: screenPoint.y - boardPoint.y * scale,
  };
}

/** Returns the camera that centres `boardArea` (inches) in `screenArea` (points) at the largest scale. */
export function fitCamera(boardArea: Bounds, screenArea: Bounds): Camera {
  const boardSize = getBoundsSize(boardArea);
  const screenSize = getBoundsSize(screenArea);
  const scale = Math.min(screenSize.width / boardSize.width, screenSize.height / boardSize.height);
  return anchorCamera(getBoundsCenter(boardArea), getBoundsCenter(screenArea), scale);
}

function keepBoardVisible({ scale, offsetX, offsetY }: Camera, board: BoardSize, viewport: Size): Camera {
  'worklet';
  return {
    scale,
    offsetX: clamp(offsetX, MIN_VISIBLE_PT - board.widthIn * scale, viewport.width - MIN_VISIBLE_PT),
    offsetY: clamp(offsetY, MIN_VISIBLE_PT - board.heightIn * scale, viewport.height - MIN_VISIBLE_PT),
  };
}

export function panCamera(start: Camera, translation: ScreenPoint, board: BoardSize, viewport: Size): Camera {
  'worklet';
  const moved = {
    scale: start.scale,
    offsetX: start.offsetX + translation.x,
    offsetY: start.offsetY + translation.y,
  };
  return keepBoardVisible(moved, board, viewport);
}

/** Zooms and pans `start` so that the board point between `startTouches` stays between `touches`. */
export function pinchCamera(
  start: Camera,
  startTouches: TouchPair,
  touches: TouchPair,
  board: BoardSize,
  viewport: Size,
): Camera {
  'worklet';
  const startSpan = Math.max(1, measureDistance(startTouches[0], startTouches[1]));
  const minScale =
    MIN_FILL_FRACTION * Math.min(viewport.width / board.widthIn, viewport.height / board.heightIn);
  const scale = clamp(
    (start.scale * measureDistance(touches[0], touches[1])) / startSpan,
    minScale,
    MAX_SCALE,
  );
  const focalPoint = toBoardPoint(interpolatePoint(startTouches[0], startTouches[1], 0.5), start);
  const camera = anchorCamera(focalPoint, interpolatePoint(touches[0], touches[1], 0.5), scale);
  return keepBoardVisible(camera, board, viewport);
}

/** Returns the camera of `scale` that shows `point` as near the centre as it can without showing much past the board. */
export function centerCamera(point: Point, scale: number, board: BoardSize, viewport: Size): Camera {
  function limitCenter(center: number, boardLengthIn: number, viewportLength: number): number {
    const insetIn = Math.min(boardLengthIn / 2, (viewportLength / 2 - MIN_VISIBLE_PT) / scale);
    return clamp(center, insetIn, boardLengthIn - insetIn);
  }
  const center = {
    x: limitCenter(point.x, board.widthIn, viewport.width),
    y: limitCenter(point.y, board.heightIn, viewport.height),
  };
  return anchorCamera(center, getBoundsCenter(getViewportBounds(viewport)), scale);
}
