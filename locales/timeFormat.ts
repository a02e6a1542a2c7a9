import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { uses24HourClock } from './clockPreference';
import { formatInstant } from './format';

/** Formats as `19:30` or `7:30 PM`, by the device's setting. */
export function formatTime(at: number): string {
  return format(at, uses24HourClock() ? 'HH:mm' : 'h:mm\u00A0a');
}

export function formatDateTime(at: number): string {
  return `${formatInstant(at, 'short')}, ${formatTime(at)}`;
}

/** `timeOfDay` is `HH:mm` on the 24-hour clock. */
export function formatTimeOfDay(timeOfDay: string): string {
  return formatTime(parseISO(`2000-01-01T${timeOfDay}`).getTime());
}
