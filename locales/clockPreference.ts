import { getCalendars } from 'expo-localization';

export function uses24HourClock(): boolean {
  return getCalendars()[0].uses24hourClock === true;
}
