import {
  findHandleAt,
  getShapeHandles,
  moveHandle,
  removeVertex,
  type ShapeHandle,
} from '@/domain/geometry/handles';
import type { Geometry } from '@/domain/geometry/outline';
import { buildCircle, buildPolygon, buildRect } from '@test/builders';

import { getVertices } from './getVertices';

const RECT = buildRect(10, 10, 20, 14);
const POLYGON = { ...buildPolygon([10, 10], [20, 10], [20, 16], [12, 18]), rotationDeg: 40 };

function getHandles(geometry: Geometry, kind: ShapeHandle['kind']) {
  return getShapeHandles(geometry, 2).filter((handle) => handle.kind === kind);
}

describe('a corner handle', () => {
  it.each([
    [0, 9, 2],
    [1, 26, 11],
    [2, 21, 22],
    [3, 4, 13],
  ])('moves corner %i of a rotated rect and keeps the opposite one still', (index, x, y) => {
    const rect = { ...RECT, rotationDeg: 30 };
    const oppositeIndex = (index + 2) % 4;

    const vertices = getVertices(moveHandle(rect, getHandles(rect, 'corner')[index], { x, y }, 0));

    expect(vertices[index]).toEqual([x, y]);
    expect(vertices[oppositeIndex]).toEqual(getVertices(rect)[oppositeIndex]);
  });

  it('does not collapse a rect', () => {
    const result = moveHandle(RECT, getHandles(RECT, 'corner')[2], { x: 10, y: 10 }, 0);

    expect(getVertices(result)).toEqual(getVertices(buildRect(10, 10, 10.1, 10.1)));
  });
});

describe('a rotated polygon', () => {
  const [first, second, third, fourth] = getVertices(POLYGON);

  it('keeps its other vertices still when one moves', () => {
    const result = moveHandle(POLYGON, getHandles(POLYGON, 'vertex')[1], { x: 30, y: 9 }, 0);

    expect(getVertices(result)).toEqual([first, [30, 9], third, fourth]);
  });

  it('keeps its vertices still when one is inserted', () => {
    const result = moveHandle(POLYGON, getHandles(POLYGON, 'midpoint')[0], { x: 24, y: 3 }, 0);

    expect(getVertices(result)).toEqual([first, [24, 3], second, third, fourth]);
  });

  it('keeps its other vertices still when one is removed', () => {
    expect(getVertices(removeVertex(POLYGON, 3))).toEqual([first, second, third]);
  });
});

describe('the rotation handle', () => {
  it('keeps the angle until it moves', () => {
    const [handle] = getHandles(POLYGON, 'rotation');

    expect(moveHandle(POLYGON, handle, handle.point, 0)).toEqual(POLYGON);
  });

  it('turns the shape clockwise in steps of 15° while snapping', () => {
    const [handle] = getHandles(RECT, 'rotation');

    expect(moveHandle(RECT, handle, { x: 5, y: 12.5 }, 1)).toEqual({ ...RECT, rotationDeg: 90 });
  });
});

describe('the radius handle', () => {
  it('resizes a circle about its centre', () => {
    const circle = buildCircle(10, 10, 2);

    expect(moveHandle(circle, getHandles(circle, 'radius')[0], { x: 13, y: 14 }, 0)).toEqual(
      buildCircle(10, 10, 5),
    );
  });
});

describe('findHandleAt', () => {
  it('returns the nearest handle', () => {
    expect(findHandleAt(RECT, getShapeHandles(RECT, 2), { x: 20, y: 12.5 }, 3)).toMatchObject({
      kind: 'corner',
      index: 2,
    });
  });

  it('leaves the middle of a small shape for dragging', () => {
    const rect = buildRect(10, 10, 11, 11);

    expect(findHandleAt(rect, getShapeHandles(rect, 2), { x: 10.6, y: 10.6 }, 3)).toBeUndefined();
  });
});
