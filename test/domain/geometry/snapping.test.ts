import { getBaseRange, getBoardBounds } from '@/domain/board/boardArea';
import { constrainPoint, createPointConstraint, snapAngle } from '@/domain/geometry/snapping';

const BOARD = { widthIn: 36, heightIn: 36 };

describe('constrainPoint', () => {
  const base = { size: { width: 3, height: 3 }, range: getBaseRange(BOARD, 1.5), snapStepIn: 3 };

  it.each([
    [0, { x: 7.3, y: 10.8 }],
    [0.5, { x: 7.5, y: 11 }],
    [1, { x: 7, y: 11 }],
    [3, { x: 6, y: 12 }],
  ])('snaps a point with a step of %p in to %j', (stepIn, expected) => {
    expect(constrainPoint({ x: 7.3, y: 10.8 }, createPointConstraint(getBoardBounds(BOARD), stepIn))).toEqual(
      expected,
    );
  });

  it('lands the nearer edges of a shape on grid lines', () => {
    const wall = { size: { width: 5, height: 1 }, range: getBoardBounds(BOARD), snapStepIn: 3 };

    const { x, y } = constrainPoint({ x: 8.75, y: 11.25 }, wall);

    expect({ left: x - 2.5, bottom: y + 0.5 }).toEqual({ left: 6, bottom: 12 });
  });

  it('lands a 3 in base inside a 3 in cell', () => {
    expect(constrainPoint({ x: 8.5, y: 12.25 }, base)).toEqual({ x: 7.5, y: 13.5 });
  });

  it('keeps a base on the board', () => {
    expect(constrainPoint({ x: -9, y: 50 }, base)).toEqual({ x: 1.5, y: 34.5 });
  });
});

describe('snapAngle', () => {
  it.each([
    [37.4, 0, 37],
    [37.4, 1, 30],
    [-50, 0.5, 315],
    [355, 3, 0],
  ])('rounds %p° with a step of %p in to %p°', (angleDeg, stepIn, expected) => {
    expect(snapAngle(angleDeg, stepIn)).toBe(expected);
  });
});
