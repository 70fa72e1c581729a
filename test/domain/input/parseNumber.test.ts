import { parseNumber } from '@/domain/input/parseNumber';

describe('parseNumber', () => {
  it.each(['1.5', '1,5', '１．５', '１，５', '１。５', ' 1.50　', '+1.5'])('reads %p as 1.5', (text) => {
    expect(parseNumber(text)).toBe(1.5);
  });

  it.each(['-0.5', '-,5', '−.5', 'ー０．５'])('reads %p as -0.5', (text) => {
    expect(parseNumber(text)).toBe(-0.5);
  });

  it('reads a number whose decimals are not typed yet', () => {
    expect(parseNumber('12.')).toBe(12);
  });

  it.each(['', ' ', '-', '.', '1.2.3', '1,2,3', '1 5', '1e3', '0x10', 'Infinity', '12abc'])(
    'rejects %p',
    (text) => {
      expect(parseNumber(text)).toBeNaN();
    },
  );
});
