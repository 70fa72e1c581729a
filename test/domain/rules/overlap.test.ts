import { isOverlapping } from '@/domain/rules/overlap';
import { buildEnemy, buildUnit } from '@test/builders';

describe('isOverlapping', () => {
  it.each([
    [true, 'bases that overlap by 0.001 in', { x: 7.999 }],
    [false, 'bases that only touch', { x: 7.2, y: 19.6 }],
    [false, 'a base on a destroyed unit', { x: 6, destroyed: true }],
  ])('is %p for %s', (expected, _, enemyValues) => {
    const units = [buildUnit(), buildEnemy(enemyValues)];

    expect(units.map((unit) => isOverlapping(unit, units))).toEqual([expected, expected]);
  });
});
