import { getHabitIcon } from '@/components/habits/habitIcons';
import { describeStrength, getTwoMinuteVersion } from '@/components/habits/habitText';
import { THEME_ICONS } from '@/components/meditation/themeIcons';
import { findById } from '@/domain/collections';
import { hasMissedYesterday } from '@/domain/habits/recovery';
import { getHabitPercent } from '@/domain/habits/strength';
import type { Day, ScheduleItem } from '@/domain/member/types';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

import { TickableRow } from './TickableRow';

export interface ItemProps {
  day: Day;
  item: ScheduleItem;
}

export function MeditationRow({ day, item }: ItemProps) {
  const meditation = useMember().catalog.meditations.find(item.refId);
  return (
    <TickableRow
      day={day}
      item={item}
      icon={THEME_ICONS[meditation?.theme ?? 'calm']}
      accent="calm"
      subtitle={
        meditation && joinDetails(t(`terms.theme.${meditation.theme}`), formatMinutes(meditation.minutes))
      }
      path={`/meditations/${item.refId}`}
    />
  );
}

export function HabitRow({ day, item }: ItemProps) {
  const { summary, catalog, today } = useMember();
  const habit = findById(summary.habits, item.refId);
  const cue = habit?.plan?.cue;
  const isRecovering = habit && day.date === today && !item.done && hasMissedYesterday(summary, habit, today);
  return (
    <TickableRow
      day={day}
      item={item}
      icon={getHabitIcon(catalog.habits.find(item.refId))}
      accent="done"
      subtitle={
        cue ? t('habits.plan.cue', { cue }) : describeStrength(getHabitPercent(summary, item.refId, today))
      }
      path={`/habits/${item.refId}`}
      note={
        isRecovering
          ? t('habits.keepItSmall', { version: getTwoMinuteVersion(item.refId, catalog) })
          : undefined
      }
    />
  );
}
