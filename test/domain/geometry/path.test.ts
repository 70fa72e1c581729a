import { getPointAlongPath } from '@/domain/geometry/path';

describe('getPointAlongPath', () => {
  const start = { x: 0, y: 0 };
  const end = { x: 2, y: 6 };

  it.each([
    [0, start],
    [0.5, { x: 2, y: 2 }],
    [1, end],
  ])('at %p of the length is %j', (fraction, expected) => {
    expect(getPointAlongPath([start, { x: 2, y: 0 }, end], fraction)).toEqual(expected);
  });

  it('stays at a path of zero length', () => {
    expect(getPointAlongPath([end, end], 0.5)).toEqual(end);
  });
});
