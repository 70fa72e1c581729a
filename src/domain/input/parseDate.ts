import { matchMetaSchema } from '../board/entitySchemas';

type DateError = 'format' | 'ambiguous' | 'nonexistent';
type DateResult = { ok: true; isoDate: string } | { ok: false; error: DateError };

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
/** The Gregorian year before Reiwa 1. */
const REIWA_YEAR_OFFSET = 2018;

/** Includes what a Japanese keyboard types for the slash, period, comma and hyphen keys. */
const SEPARATOR_PATTERN = /[\s/.,・。、ー−‐–—年月日-]+/;
const WEEKDAY_SUFFIX_PATTERN = /\(\D+\)$/;
const ORDINAL_PATTERN = /(\d)(?:st|nd|rd|th)\b/;
const REIWA_YEAR_PATTERN = /^(?:令和|r)\s*(\d{1,2})\b/;
const COMPACT_PATTERN = /^((?:19|20)\d{2})(\d{2})(\d{2})$/;

/** Returns the year, month and day fields of `text` in the order in which they were typed. */
function splitFields(text: string): string[] {
  return text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(WEEKDAY_SUFFIX_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(REIWA_YEAR_PATTERN, (_, eraYear: string) => String(REIWA_YEAR_OFFSET + Number(eraYear)))
    .replace(COMPACT_PATTERN, '$1-$2-$3')
    .split(SEPARATOR_PATTERN)
    .filter(Boolean);
}

function createDate(year: string, month: number, day: number): DateResult {
  const isoDate = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  const isValid = matchMetaSchema.shape.playedOn.safeParse(isoDate).success;
  return isValid ? { ok: true, isoDate } : { ok: false, error: 'nonexistent' };
}

/**
 * Parses a typed date into `YYYY-MM-DD`, independent of the time zone. The year may come last only where
 * the month and the day cannot be confused.
 */
export function parseDate(text: string): DateResult {
  const fields = splitFields(text);
  if (fields.length !== 3) return { ok: false, error: 'format' };

  const year = [fields[0], fields[2]].find((field) => /^\d{4}$/.test(field));
  const numbers = fields.filter((field) => /^\d{1,2}$/.test(field)).map(Number);
  if (!year) return { ok: false, error: numbers.length === 3 ? 'ambiguous' : 'format' };

  const monthIndex = MONTH_NAMES.findIndex((name) =>
    fields.some((field) => field.length >= 3 && name.startsWith(field)),
  );
  if (monthIndex !== -1 && numbers.length === 1) return createDate(year, monthIndex + 1, numbers[0]);
  if (numbers.length !== 2) return { ok: false, error: 'format' };
  if (year === fields[0]) return createDate(year, numbers[0], numbers[1]);

  const month = Math.min(...numbers);
  const day = Math.max(...numbers);
  const isAmbiguous = day !== month && day <= MONTH_NAMES.length;
  return isAmbiguous ? { ok: false, error: 'ambiguous' } : createDate(year, month, day);
}
