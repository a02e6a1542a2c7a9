import { memo } from 'react';

import { getHabitIcon } from '@/components/habits/habitIcons';
import { describeStrength, getTwoMinuteVersion } from '@/components/habits/habitText';
import { THEME_ICONS } from '@/components/meditation/themeIcons';
import { findById } from '@/domain/collections';
import type { DateKey } from '@/domain/dates';
import { shouldOfferTwoMinuteVersion } from '@/domain/habits/recovery';
import { getHabitPercent } from '@/domain/habits/strength';
import type { ScheduleItem } from '@/domain/member/types';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatMinutes, joinDetails } from '@/locales/format';

import { TickableRow } from './TickableRow';

export interface ItemProps {
  date: DateKey;
  item: ScheduleItem;
}

export function MeditationRow({ date, item }: ItemProps) {
  const meditation = useMember(({ catalog }) => catalog.meditations.find(item.refId));
  return (
    <TickableRow
      date={date}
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

export const HabitRow = memo(function HabitRow({ date, item }: ItemProps) {
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const habit = useMember(({ summary }) => findById(summary.habits, item.refId));
  const percent = useMember(({ summary, firstOpenDate }) =>
    getHabitPercent(summary, item.refId, firstOpenDate),
  );
  const isRecovering = useMember(
    ({ summary, firstOpenDate }) =>
      habit &&
      date === today &&
      !item.done &&
      shouldOfferTwoMinuteVersion(summary, habit, today, firstOpenDate),
  );
  const cue = habit?.plan?.cue;
  return (
    <TickableRow
      date={date}
      item={item}
      icon={getHabitIcon(catalog.habits.find(item.refId))}
      accent="done"
      subtitle={cue ? t('habits.plan.cue', { cue }) : describeStrength(percent)}
      path={`/habits/${item.refId}`}
      note={
        isRecovering
          ? t('habits.keepItSmall', { version: getTwoMinuteVersion(item.refId, catalog) })
          : undefined
      }
    />
  );
});
