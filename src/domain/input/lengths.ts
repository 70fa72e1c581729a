import type { Limit } from '../board/limits';
import { roundStored, TOLERANCE_IN } from '../geometry/point';
import type { DisplayUnit } from '../preferences';

const UNITS_PER_INCH: Record<DisplayUnit, number> = { in: 1, cm: 2.54 };
/** Stored lengths have 3 decimals in inches, which resolves 2 decimals in centimetres. */
const STORED_DECIMAL_COUNTS: Record<DisplayUnit, number> = { in: 3, cm: 2 };
const MAX_DECIMAL_COUNT = 6;

function toDisplayLength(lengthIn: number, displayUnit: DisplayUnit): number {
  return lengthIn * UNITS_PER_INCH[displayUnit];
}

export function toStoredLength(displayLength: number, displayUnit: DisplayUnit): number {
  return roundStored(displayLength / UNITS_PER_INCH[displayUnit]);
}

/** Formats a stored value, such as a range limit, without trailing zeros or a unit. */
export function formatLength(
  lengthIn: number,
  displayUnit: DisplayUnit,
  decimalCount = STORED_DECIMAL_COUNTS[displayUnit],
): string {
  return String(Number(toDisplayLength(lengthIn, displayUnit).toFixed(decimalCount)));
}

/** Formats `limit` so that typing either shown value is accepted, which plain rounding does not guarantee. */
export function formatLengthLimit(limit: Limit, displayUnit: DisplayUnit): { min: string; max: string } {
  const lastDigitIn = 10 ** -STORED_DECIMAL_COUNTS[displayUnit] / UNITS_PER_INCH[displayUnit];
  const retypeLength = (lengthIn: number): number =>
    toStoredLength(Number(formatLength(lengthIn, displayUnit)), displayUnit);
  return {
    min: formatLength(retypeLength(limit.min) < limit.min ? limit.min + lastDigitIn : limit.min, displayUnit),
    max: formatLength(retypeLength(limit.max) > limit.max ? limit.max - lastDigitIn : limit.max, displayUnit),
  };
}

/** Returns the fewest decimals at which `distanceIn` does not read as one of the `limitsIn` that it differs from. */
function getDistinctDecimalCount(distanceIn: number, displayUnit: DisplayUnit, limitsIn: number[]): number {
  const otherLimitsIn = limitsIn.filter((limitIn) => Math.abs(limitIn - distanceIn) > TOLERANCE_IN);
  for (let decimalCount = 1; decimalCount < MAX_DECIMAL_COUNT; decimalCount += 1) {
    const shownValue = Number(formatLength(distanceIn, displayUnit, decimalCount));
    const isConsistent = otherLimitsIn.every((limitIn) => {
      const shownLimit = Number(formatLength(limitIn, displayUnit, decimalCount));
      return Math.sign(shownValue - shownLimit) === Math.sign(distanceIn - limitIn);
    });
    if (isConsistent) return decimalCount;
  }
  return MAX_DECIMAL_COUNT;
}

/** Formats a measured distance to one decimal, or to more where that would contradict a check against `limitsIn`. */
export function formatDistance(
  distanceIn: number,
  displayUnit: DisplayUnit,
  limitsIn: number[] = [],
): string {
  const equalLimitIn = limitsIn.find((limitIn) => Math.abs(limitIn - distanceIn) <= TOLERANCE_IN);
  const limitText = equalLimitIn === undefined ? '' : formatLength(equalLimitIn, displayUnit);
  if (limitText.includes('.')) return limitText;
  return toDisplayLength(distanceIn, displayUnit).toFixed(
    getDistinctDecimalCount(distanceIn, displayUnit, limitsIn),
  );
}
