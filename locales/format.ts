import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { t } from './index';

const DATE_PATTERNS = {
  long: 'EEEE d MMMM',
  medium: 'EEE d MMM',
  short: 'd MMM',
  withYear: 'd MMM yyyy',
  month: 'MMMM yyyy',
  weekday: 'EEEE',
  dateKey: 'yyyy-MM-dd',
  weekdayShort: 'EEE',
};

/** `date` is `YYYY-MM-DD`. */
export function formatDate(date: string, pattern: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(date), DATE_PATTERNS[pattern]);
}

export function formatInstant(at: number, pattern: keyof typeof DATE_PATTERNS): string {
  return format(at, DATE_PATTERNS[pattern]);
}

export function formatRelativeDate(date: string, today: string): string {
  const dayOffset = (Date.parse(date) - Date.parse(today)) / 86_400_000;
  if (dayOffset === 0) return t('common.today');
  if (dayOffset === 1) return t('common.tomorrow');
  return dayOffset === -1 ? t('common.yesterday') : formatDate(date, 'medium');
}

/** Formats as `m:ss`, rounding up so that a countdown shows 0:00 only at its end. */
export function formatClock(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.ceil(seconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function formatMinutes(minutes: number): string {
  return t('common.minutes', { minutes });
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const FRACTION_GLYPHS: Record<string, string> = {
  '0.13': '⅛',
  '0.25': '¼',
  '0.33': '⅓',
  '0.50': '½',
  '0.67': '⅔',
  '0.75': '¾',
};

/** Formats 1.5 as 1½, as a recipe would. */
export function formatQuantity(quantity: number): string {
  const glyph = FRACTION_GLYPHS[(quantity % 1).toFixed(2)];
  return glyph ? `${Math.floor(quantity) || ''}${glyph}` : String(quantity);
}

export function formatWeekRange(weekStart: string): string {
  return t('review.range', {
    from: formatDate(weekStart, 'short'),
    to: format(addDays(parseISO(weekStart), 6), DATE_PATTERNS.withYear),
  });
}
