/** Follows the browser's locale, since expo-localization's `uses24hourClock` is always null on the web. */
export function uses24HourClock(): boolean {
  return !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12;
}
