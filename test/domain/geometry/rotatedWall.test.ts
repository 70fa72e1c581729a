import { findNextShapeAt } from '@/domain/board/hitTest';
import { getShapes } from '@/domain/board/shapes';
import { buildBlockerIndex } from '@/domain/rules/blockerIndex';
import { checkLineOfSight } from '@/domain/rules/lineOfSight';
import { buildRect, buildTerrainPiece } from '@test/builders';

import { getVertices } from './getVertices';

describe('a 10×1 wall at (18, 15), rotated 90°', () => {
  const wall = buildTerrainPiece({ ...buildRect(13, 14.5, 23, 15.5), rotationDeg: 90 });

  it('has a 1×10 outline', () => {
    expect(getVertices(wall)).toEqual([
      [18.5, 10],
      [18.5, 20],
      [17.5, 20],
      [17.5, 10],
    ]);
  });

  describe.each([
    { x: 18, y: 10.2, isInside: true },
    { x: 18, y: 19.8, isInside: true },
    { x: 18, y: 20.2, isInside: false },
    { x: 14, y: 15, isInside: false },
  ])('at ($x, $y)', ({ x, y, isInside }) => {
    it(isInside ? 'is hit' : 'is not hit', () => {
      const shape = findNextShapeAt(getShapes({ terrain: [wall], markers: [] }), { x, y }, 0, null);

      expect(shape !== undefined).toBe(isInside);
    });

    it(isInside ? 'blocks sight' : 'does not block sight', () => {
      const source = { x: x - 2, y, baseRadiusIn: 0.1 };
      const target = { x: x + 2, y, baseRadiusIn: 0.1 };

      const { status } = checkLineOfSight(source, target, buildBlockerIndex([wall]));

      expect(status).toBe(isInside ? 'blocked' : 'clear');
    });
  });
});
