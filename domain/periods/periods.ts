import { sortByStamp } from '../actions/stamp';
import { compareStrings, rankByScore } from '../collections';
import { addDays, getEarlierDate, getLaterDate, type DateKey } from '../dates';
import { PERIOD_KINDS, type Period, type PeriodEvent, type PeriodSettings } from './types';
import type { ToggleEvent } from '../member/toggles';
import type { Summary } from '../member/types';

/** The period id of the pauses in `Summary.pauseEvents`. */
const TOGGLED_PAUSE_ID = 'toggledPause';

function convertPauseEvent({ stamp, date, isOn }: ToggleEvent): PeriodEvent {
  const settings: PeriodSettings | null = isOn ? { kind: 'pause', fromDate: date, toDate: null } : null;
  return { id: TOGGLED_PAUSE_ID, stamp, date, settings, isByCoach: false };
}

/** The dates of the resumptions after `event` that found its pause begun. One still to come is unaffected. */
function listResumptionDates(
  { id, stamp, date, settings }: PeriodEvent,
  pauseEvents: ToggleEvent[],
): DateKey[] {
  // A resumption is already an event of the toggled pause.
  if (settings?.kind !== 'pause' || id === TOGGLED_PAUSE_ID) return [];
  return pauseEvents
    .filter((toggle) => !toggle.isOn && toggle.stamp > stamp)
    .map((resumption) => resumption.date)
    .filter((resumptionDate) => settings.fromDate <= getLaterDate(resumptionDate, date));
}

/** Shortens `settings` so that it ends before `endDate`. */
function truncateSettings(settings: PeriodSettings, endDate: DateKey): PeriodSettings {
  const lastDate = addDays(endDate, -1);
  return { ...settings, toDate: getEarlierDate(settings.toDate ?? lastDate, lastDate) };
}

function hasEndedBefore({ toDate }: PeriodSettings, date: DateKey): boolean {
  return toDate !== null && toDate < date;
}

function computePeriods({ periodEvents, pauseEvents }: Summary): Period[] {
  const latestEventsFirst = sortByStamp([...periodEvents, ...pauseEvents.map(convertPauseEvent)]).reverse();
  const overrideDatesById = new Map<string, DateKey>();
  const periods: Period[] = [];
  for (const event of latestEventsFirst) {
    const { id, stamp, date, settings, isByCoach } = event;
    const overrideDate = overrideDatesById.get(id);
    overrideDatesById.set(id, getEarlierDate(overrideDate ?? date, date));
    if (!settings) continue;
    const endDates = listResumptionDates(event, pauseEvents).concat(overrideDate ?? []);
    periods.push({ id, stamp, isByCoach, ...endDates.reduce(truncateSettings, settings) });
  }
  return periods.filter((period) => !hasEndedBefore(period, period.fromDate));
}

/** Planning asks for the same periods once per date. Neither events array is ever mutated. */
const cacheByPeriodEvents = new WeakMap<PeriodEvent[], { pauseEvents: ToggleEvent[]; periods: Period[] }>();

/** All her periods, with the most recently saved first. They can overlap. */
export function listPeriods(summary: Summary): readonly Period[] {
  const { periodEvents, pauseEvents } = summary;
  const cached = cacheByPeriodEvents.get(periodEvents);
  if (cached?.pauseEvents === pauseEvents) return cached.periods;
  const periods = computePeriods(summary);
  cacheByPeriodEvents.set(periodEvents, { pauseEvents, periods });
  return periods;
}

export function isDateInPeriod(period: PeriodSettings, date: DateKey): boolean {
  return !hasEndedBefore(period, date) && period.fromDate <= date;
}

export function listPeriodsOn(summary: Summary, date: DateKey): Period[] {
  return listPeriods(summary).filter((period) => isDateInPeriod(period, date));
}

/** The period that decides the plan of `date`: that of the highest precedence, and then the most recently saved. */
export function findPeriodOn(summary: Summary, date: DateKey): Period | undefined {
  return rankByScore(listPeriodsOn(summary, date), ({ kind }) => PERIOD_KINDS.indexOf(kind))[0];
}

/** The running and coming periods, each id once, in order of their first date. */
export function listEditablePeriods(summary: Summary, today: DateKey): Period[] {
  return listPeriods(summary)
    .filter((period) => !hasEndedBefore(period, today))
    .filter((period, index, periods) => periods.findIndex(({ id }) => id === period.id) === index)
    .sort((first, second) => compareStrings(first.fromDate, second.fromDate));
}

/** Moves each date of `settings` that is before `today` to `today`, since a past date cannot be saved. */
export function clampToToday({ kind, fromDate, toDate }: PeriodSettings, today: DateKey): PeriodSettings {
  return { kind, fromDate: getLaterDate(fromDate, today), toDate: toDate && getLaterDate(toDate, today) };
}
