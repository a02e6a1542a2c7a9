import type { Catalog } from '../catalog/catalog';
import type { DateKey } from '../dates';
import { getProgramDay } from './enrollment';
import { createMeditationItem } from './items';
import { pickForDate } from './rotation';
import type { ScheduleItem } from './types';
import type { Summary } from '../member/types';

const MAX_PLANNED_MEDITATION_MINUTES = 10;

/** Follows the program day's theme. After the program's end, every theme takes its turn. */
export function planMeditations(summary: Summary, date: DateKey, catalog: Catalog): ScheduleItem[] {
  const { week, day } = getProgramDay(summary, date);
  const theme = catalog.programs
    .find(summary.enrollment.programId)
    ?.days.find((programDay) => programDay.week === week && programDay.day === day)
    ?.items.find((item) => item.type === 'meditation')?.theme;
  const pool = catalog.meditations
    .list()
    .filter((meditation) => meditation.minutes <= MAX_PLANNED_MEDITATION_MINUTES)
    .filter((meditation) => theme === undefined || meditation.theme === theme);
  const meditation = pickForDate(pool, date, summary.joinedDate);
  return meditation ? [createMeditationItem(meditation)] : [];
}
