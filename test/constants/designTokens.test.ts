import { COLORS, getTextColor, getTint, RESULT_COLORS, SIDE_COLORS } from '@/constants/designTokens';
import { measureContrast, MIN_TEXT_CONTRAST } from '@test/support/contrast';

const ACCENT_NAMES = [
  'textMuted',
  'primary',
  'success',
  'warning',
  'danger',
  'sideA',
  'sideB',
  'objective',
  'effectArea',
] as const;

describe('measureContrast', () => {
  it.each([
    ['#000000', ['#FFFFFF'], 21],
    ['#767676', ['#FFFFFF'], 4.54],
    ['#FFFFFF', ['#000000', '#FFFFFF76'], 4.54],
  ])('rates %s on %j as %d', (textColor, backgrounds, expectedRatio) => {
    expect(measureContrast(textColor, backgrounds)).toBeCloseTo(expectedRatio);
  });
});

describe.each(['background', 'surface', 'board'] as const)('on %s', (backgroundName) => {
  const background = COLORS[backgroundName];

  it.each(['text', 'textMuted', 'primary'] as const)('%s is legible', (name) => {
    expect(measureContrast(COLORS[name], [background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(ACCENT_NAMES)('the text colour of %s is legible on its own tint', (name) => {
    const contrast = measureContrast(getTextColor(COLORS[name]), [background, getTint(COLORS[name])]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['textMuted', 'success', 'warning', 'danger'] as const)(
    'text is legible on a %s banner',
    (name) => {
      const contrast = measureContrast(COLORS.text, [background, getTint(COLORS[name])]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

it.each(Object.entries({ primary: COLORS.primary, ...SIDE_COLORS, ...RESULT_COLORS }))(
  'dark text is legible on the solid fill of %s',
  (_, fill) => {
    expect(measureContrast(COLORS.background, [fill])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

it.each(['terrainTall', 'terrainMedium', 'terrainLow', 'sideBBody'] as const)(
  'text is legible on %s',
  (name) => {
    expect(measureContrast(COLORS.text, [COLORS[name]])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
