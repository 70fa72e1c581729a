const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Parses a typed decimal in half- or full-width characters, with a point or a comma. Returns NaN otherwise. */
export function parseNumber(text: string): number {
  const normalized = text
    .normalize('NFKC')
    .trim()
    .replace(/[,、。]/, '.')
    .replace(/^[−ー]/, '-');
  return DECIMAL_PATTERN.test(normalized) ? Number(normalized) : NaN;
}
