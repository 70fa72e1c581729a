import { isWithinLimit } from '@/domain/board/constraints';
import { LIMITS } from '@/domain/board/limits';
import { formatDistance, formatLength, formatLengthLimit, toStoredLength } from '@/domain/input/lengths';

describe('toStoredLength', () => {
  it.each([
    [30.48, 'cm', 12],
    [10, 'cm', 3.937],
    [1.23456, 'in', 1.235],
  ] as const)('stores %p %s as %p in', (length, unit, expected) => {
    expect(toStoredLength(length, unit)).toBe(expected);
  });
});

describe('formatLength', () => {
  it.each([
    [12, 'in', '12'],
    [1.125, 'in', '1.125'],
    [12, 'cm', '30.48'],
    [-0.001, 'cm', '0'],
  ] as const)('shows %p in as %s: %p', (lengthIn, unit, expected) => {
    expect(formatLength(lengthIn, unit)).toBe(expected);
  });

  it('shows every length typed in centimetres as it was typed', () => {
    const typedTexts = Array.from({ length: 3000 }, (_, hundredths) => String(hundredths / 100));

    const shownTexts = typedTexts.map((text) => formatLength(toStoredLength(Number(text), 'cm'), 'cm'));

    expect(shownTexts).toEqual(typedTexts);
  });
});

describe('formatLengthLimit', () => {
  it('rounds a minimum of 0.254 cm up', () => {
    expect(formatLengthLimit(LIMITS.baseRadiusIn, 'cm')).toEqual({ min: '0.26', max: '15.24' });
  });

  it.each(['in', 'cm'] as const)('shows limits in %s that are accepted when typed back', (unit) => {
    const limits = [
      ...Object.values(LIMITS),
      ...Array.from({ length: 1000 }, (_, index) => ({
        min: (index - 500) / 1000,
        max: (36000 + index) / 1000,
      })),
    ];

    const rejectedTexts = limits.flatMap((limit) =>
      Object.values(formatLengthLimit(limit, unit)).filter(
        (text) => !isWithinLimit(toStoredLength(Number(text), unit), limit),
      ),
    );

    expect(rejectedTexts).toEqual([]);
  });
});

describe('formatDistance', () => {
  it.each([
    [7.26, 'in', '7.3'],
    [12, 'in', '12.0'],
    [12.0000005, 'in', '12.0'],
    [12.04, 'in', '12.04'],
    [11.96, 'in', '11.96'],
    [12.0004, 'in', '12.0004'],
    [12, 'cm', '30.48'],
    [12.04, 'cm', '30.6'],
    [12.004, 'cm', '30.49'],
    [11.996, 'cm', '30.47'],
  ] as const)('shows %p in against a limit of 12 in as %s: %p', (distanceIn, unit, expected) => {
    expect(formatDistance(distanceIn, unit, [12])).toBe(expected);
  });

  it('does not round a distance past the limit that it equals', () => {
    expect(formatDistance(7.25, 'in', [7.25])).toBe('7.25');
  });
});
