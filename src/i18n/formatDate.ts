import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

/** Formats an ISO date or timestamp. `parseISO` reads a date without a time as the local day. */
export function formatFullDate(isoDate: string, t: TFunction): string {
  return format(parseISO(isoDate), t('dates.fullPattern'));
}

export function formatEditedDate(timestamp: string, t: TFunction): string {
  const now = new Date();
  const date = parseISO(timestamp);
  const ageInDays = differenceInCalendarDays(now, date);
  if (ageInDays === 0) return t('dates.today');
  if (ageInDays === 1) return t('dates.yesterday');
  return format(
    date,
    t(date.getFullYear() === now.getFullYear() ? 'dates.shortPattern' : 'dates.fullPattern'),
  );
}

export function getLocalIsoDate(): string {
  return format(new Date(), 'yyyy-MM-dd');
}
