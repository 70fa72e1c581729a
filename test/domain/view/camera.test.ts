import { getBoardBounds } from '@/domain/board/boardArea';
import { intersectBounds } from '@/domain/geometry/bounds';
import { roundPoint, type Point } from '@/domain/geometry/point';
import {
  fitCamera,
  getViewportBounds,
  getVisibleBounds,
  panCamera,
  pinchCamera,
  toBoardPoint,
  toScreenPoint,
  type TouchPair,
} from '@/domain/view/camera';

const BOARD = { widthIn: 36, heightIn: 36 };
const VIEWPORT = { width: 360, height: 500 };
const CAMERA = { scale: 10, offsetX: 0, offsetY: 70 };

function createTouches({ x, y }: Point, span: number): TouchPair {
  return [
    { x: x - span / 2, y },
    { x: x + span / 2, y },
  ];
}

describe('fitCamera', () => {
  it('centres the whole board at the largest scale', () => {
    expect(fitCamera(getBoardBounds(BOARD), getViewportBounds(VIEWPORT))).toEqual(CAMERA);
  });
});

describe('panCamera', () => {
  it('follows the finger', () => {
    expect(panCamera(CAMERA, { x: 30, y: -20 }, BOARD, VIEWPORT)).toEqual({
      scale: 10,
      offsetX: 30,
      offsetY: 50,
    });
  });

  it.each([-5000, 5000])('keeps part of the board visible after %i pt', (distance) => {
    const camera = panCamera(CAMERA, { x: distance, y: distance }, BOARD, VIEWPORT);

    expect(intersectBounds(getVisibleBounds(camera, VIEWPORT), getBoardBounds(BOARD))).not.toBeNull();
  });
});

describe('pinchCamera', () => {
  const boardPoint = { x: 9, y: 9 };
  const focalPoint = toScreenPoint(boardPoint, CAMERA);
  const startTouches = createTouches(focalPoint, 20);

  it('scales with the span of the fingers', () => {
    expect(pinchCamera(CAMERA, startTouches, createTouches(focalPoint, 50), BOARD, VIEWPORT).scale).toBe(25);
  });

  it.each([0, 15, 50, 1000])('keeps (9, 9) between fingers %i pt apart', (span) => {
    const camera = pinchCamera(CAMERA, startTouches, createTouches(focalPoint, span), BOARD, VIEWPORT);

    expect(roundPoint(toBoardPoint(focalPoint, camera))).toEqual(boardPoint);
  });

  it('keeps (9, 9) between fingers that also move', () => {
    const movedFocalPoint = { x: 200, y: 300 };

    const camera = pinchCamera(CAMERA, startTouches, createTouches(movedFocalPoint, 60), BOARD, VIEWPORT);

    expect(toBoardPoint(movedFocalPoint, camera)).toEqual(boardPoint);
  });
});
