import type { EffectArea, Unit } from '@/domain/board/types';
import { getMaxReach, getUnitsInEffectAreas } from '@/domain/rules/effectAreas';
import { buildEnemy, buildUnit } from '@test/builders';

const CIRCLE: EffectArea = { label: '', shape: 'circle', sizeIn: 6, angleDeg: null };
const CONE: EffectArea = { ...CIRCLE, shape: 'cone', angleDeg: 90 };

/** The source stands at (18, 18). Facing 45°, the sides of `CONE` point up and right for 7 in. */
function isInside(area: EffectArea, target: Partial<Unit>, facingDeg = 45) {
  const source = buildUnit({ x: 18, y: 18, facingDeg, effectAreas: [area] });
  return getUnitsInEffectAreas(source, [source, buildEnemy(target)]).length > 0;
}

describe('getUnitsInEffectAreas', () => {
  it.each([
    ['touches the rim of a circle', CIRCLE, 10, 18],
    ['lies on the axis of a cone', CONE, 22, 14],
    ['touches the side of a cone', CONE, 22, 19],
    ['lies behind a 360° cone', { ...CONE, angleDeg: 360 }, 14, 22],
  ])('includes a base that %s', (_, area, x, y) => {
    expect(isInside(area, { x, y })).toBe(true);
  });

  it.each([
    ['just past the rim of a circle', CIRCLE, 9.999, 18],
    ['just past the side of a cone', CONE, 22, 19.001],
    ['just past the corner of a cone', CONE, 25.8, 18.8],
    ['behind a cone', CONE, 14, 22],
  ])('excludes a base %s', (_, area, x, y) => {
    expect(isInside(area, { x, y })).toBe(false);
  });

  it('handles a cone that spans 0°', () => {
    expect(isInside(CONE, { x: 19, y: 12 }, 350)).toBe(true);
  });

  it('includes an ally', () => {
    expect(isInside(CIRCLE, { x: 22, side: 'A' })).toBe(true);
  });

  it('excludes a destroyed unit', () => {
    expect(isInside(CIRCLE, { x: 22, destroyed: true })).toBe(false);
  });
});

describe('getMaxReach', () => {
  it('adds the base radius to the largest band or area', () => {
    expect(getMaxReach(buildUnit({ baseRadiusIn: 1.5, effectAreas: [CIRCLE] }))).toBe(13.5);
  });
});
