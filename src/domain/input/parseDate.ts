import { isExists } from 'date-fns/isExists';

export type DateError = 'format' | 'ambiguous' | 'nonexistent';
type DateResult = { ok: true; isoDate: string } | { ok: false; error: DateError };

const YEAR_FIRST_PATTERN = /^(\d{4})\s*[-/.年ー−\s]\s*(\d{1,2})\s*[-/.月ー−\s]\s*(\d{1,2})\s*[日.]?$/;
const COMPACT_PATTERN = /^((?:19|20)\d{2})(\d{2})(\d{2})$/;
const YEAR_LAST_PATTERN = /^\d{1,2}[-/.]\d{1,2}[-/.]\d{2,4}$/;

/** Parses a typed year-first date into `YYYY-MM-DD`, independent of the time zone. */
export function parseDate(text: string): DateResult {
  const normalized = text.normalize('NFKC').trim();
  const match = YEAR_FIRST_PATTERN.exec(normalized) ?? COMPACT_PATTERN.exec(normalized);
  if (!match) return { ok: false, error: YEAR_LAST_PATTERN.test(normalized) ? 'ambiguous' : 'format' };

  const [, year, month, day] = match;
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return { ok: false, error: 'nonexistent' };
  return { ok: true, isoDate: `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` };
}
