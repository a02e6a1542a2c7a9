import { updateFacts } from './saveDay';
import type { ActionContext } from '../actions/context';
import { assertLoggableDate } from '../actions/dateRules';
import { isNewerStamp } from '../actions/stamp';
import { findById, removeById, upsertById } from '../collections';
import type { DateKey } from '../dates';
import type { Day, Member, ScheduleItem, Tick } from '../member/types';
import { getDay } from '../schedule/dayPlan';
import { isExtraMeal, restoreItem } from '../schedule/items';

interface TickAction {
  at: number;
  date: DateKey;
  done: boolean;
}

function updateTickedItems(items: ScheduleItem[], item: ScheduleItem, done: boolean): ScheduleItem[] {
  if (done) return restoreItem(items, item);
  return isExtraMeal(item) ? removeById(items, item.id) : items;
}

/** The day of the action with the tick of `item` recorded, unless a later tick of it is. */
export function applyTick(
  member: Member,
  { at, date, done }: TickAction,
  { catalog, stamp, today }: ActionContext,
  item: ScheduleItem,
  logs: Partial<Pick<Tick, 'workoutLog' | 'meditationLog' | 'watchRecordId' | 'declinesWatchRecords'>> = {},
): Day {
  assertLoggableDate(member.summary, date, today);
  const day = getDay(member, date, catalog);
  if (!isNewerStamp(stamp, findById(day.facts.ticks, item.id)?.stamp)) return day;

  const untick: Tick = {
    id: item.id,
    stamp,
    at,
    done: false,
    workoutLog: null,
    meditationLog: null,
    watchRecordId: null,
  };
  const tick = done ? { ...untick, ...logs, done } : untick;
  return {
    ...updateFacts(day, { ticks: upsertById(day.facts.ticks, tick) }),
    items: updateTickedItems(day.items, item, done),
  };
}
