import { measureBearing, offsetByBearing, rotatePoint, roundPoint } from '@/domain/geometry/point';

const ORIGIN = { x: 10, y: 10 };

describe.each([
  [0, 'up', { x: 10, y: 8 }],
  [90, 'right', { x: 12, y: 10 }],
  [180, 'down', { x: 10, y: 12 }],
  [270, 'left', { x: 8, y: 10 }],
])('%i° points %s', (angleDeg, _, point) => {
  it('as a measured bearing', () => {
    expect(measureBearing(ORIGIN, point)).toBe(angleDeg);
  });

  it('as an offset', () => {
    expect(roundPoint(offsetByBearing(ORIGIN, angleDeg, 2))).toEqual(point);
  });

  it('as a rotation from up', () => {
    expect(roundPoint(rotatePoint({ x: 10, y: 8 }, ORIGIN, angleDeg))).toEqual(point);
  });
});
