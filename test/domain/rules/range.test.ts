import {
  getEnemiesInRange,
  getMatchingBands,
  isInRangeBand,
  measureEdgeDistance,
} from '@/domain/rules/range';
import { buildEnemy, buildUnit } from '@test/builders';

describe('measureEdgeDistance', () => {
  it('subtracts both base radii', () => {
    expect(measureEdgeDistance({ x: 0, y: 0, baseRadiusIn: 1 }, { x: 6, y: 8, baseRadiusIn: 2.5 })).toBe(6.5);
  });

  it('is 0 for overlapping bases', () => {
    expect(measureEdgeDistance(buildUnit(), buildEnemy({ x: 7 }))).toBe(0);
  });
});

describe('isInRangeBand', () => {
  const band = { label: '', minIn: 3, maxIn: 12 };

  it.each([2.9999995, 3, 12, 12.0000005])('includes %p in a 3–12 in band', (distanceIn) => {
    expect(isInRangeBand(distanceIn, band)).toBe(true);
  });

  it.each([2.99999, 12.00001])('excludes %p from a 3–12 in band', (distanceIn) => {
    expect(isInRangeBand(distanceIn, band)).toBe(false);
  });
});

describe('getEnemiesInRange', () => {
  it('includes a base edge 11 in away but not 13 in away', () => {
    const nearEnemy = buildEnemy({ x: 19 });

    expect(getEnemiesInRange(buildUnit(), [nearEnemy, buildEnemy({ id: 'far', x: 21 })])).toEqual([
      nearEnemy,
    ]);
  });

  it.each([
    ['an ally', buildUnit(), buildEnemy({ x: 10, side: 'A' })],
    ['a destroyed target', buildUnit(), buildEnemy({ x: 10, destroyed: true })],
    ['a destroyed source', buildUnit({ destroyed: true }), buildEnemy({ x: 10 })],
  ])('ignores %s', (_, source, target) => {
    expect(getEnemiesInRange(source, [source, target])).toEqual([]);
  });
});

describe('getMatchingBands', () => {
  it('matches no band for a destroyed target', () => {
    expect(getMatchingBands(buildUnit(), buildEnemy({ x: 12, destroyed: true }))).toEqual([]);
  });
});
