import { formatLength, toStoredLength } from '@/domain/input/lengths';
import { parseNumber } from '@/domain/input/parseNumber';

import { useDisplayUnit } from './useDisplayUnit';

export type Quantity = 'length' | 'angle' | 'integer';

interface QuantityFormat {
  suffix: string | undefined;
  formatValue: (value: number) => string;
  /** Returns the value to store, or NaN when `text` is not a number. */
  parseText: (text: string) => number;
}

/** Returns how a field shows and reads `quantity`. Lengths are typed in the display unit and stored in inches. */
export function useQuantityFormat(quantity: Quantity): QuantityFormat {
  const displayUnit = useDisplayUnit();
  if (quantity !== 'length') {
    return { suffix: quantity === 'angle' ? '°' : undefined, formatValue: String, parseText: parseNumber };
  }
  return {
    suffix: displayUnit,
    formatValue: (lengthIn) => formatLength(lengthIn, displayUnit),
    parseText: (text) => toStoredLength(parseNumber(text), displayUnit),
  };
}
