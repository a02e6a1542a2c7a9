import { saveDay, updateFacts } from './saveDay';
import type { ActionContext } from '../actions/context';
import { assertLoggableDate } from '../actions/dateRules';
import { isNewerStamp } from '../actions/stamp';
import { findById, upsertById } from '../collections';
import type { DateKey } from '../dates';
import type { Tick } from './types';
import { isMealItem } from '../meals/items';
import type { Day, Member } from '../member/types';
import { getDay, replanDates, replanMeals } from '../schedule/dayPlan';
import { includesItem, restoreItem } from '../schedule/restoreItem';
import type { ScheduleItem } from '../schedule/types';

interface TickAction {
  at: number;
  date: DateKey;
  done: boolean;
}

type TickLogs = Partial<Omit<Tick, 'id' | 'stamp' | 'at' | 'done'>>;

/** The day of the action with the tick of `item` recorded, unless a later tick of it is. */
export function applyTick(
  member: Member,
  { at, date, done }: TickAction,
  { catalog, stamp, today }: ActionContext,
  item: ScheduleItem,
  logs: TickLogs = {},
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
    items: done ? restoreItem(day.items, item) : day.items,
  };
}

/** Saves the tick of a meal, meditation or habit. An unticked item returns to what her plan has in its place. */
export function saveTick(
  member: Member,
  action: TickAction,
  context: ActionContext,
  item: ScheduleItem,
  logs?: TickLogs,
): Member {
  const { date, done } = action;
  const ticked = saveDay(member, applyTick(member, action, context, item, logs));
  if (done && includesItem(member.days[date]?.items ?? [], item)) return ticked;
  const { catalog } = context;
  return isMealItem(item)
    ? replanMeals(ticked, date, catalog)
    : replanDates(ticked, [date], catalog, [item.type]);
}
