import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { ActivitySection } from '@/components/activity/ActivitySection';
import { DayHabitList } from '@/components/habits/DayHabitList';
import { MealList } from '@/components/nutrition/MealList';
import { PrepReminder } from '@/components/nutrition/PrepReminder';
import { TickableMealRow } from '@/components/nutrition/TickableMealRow';
import { ListGroup } from '@/components/ui/layout/List';
import type { DateKey } from '@/domain/dates';
import { useDayItems } from '@/hooks/member/useDayItems';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { DayWorkouts, type DayWorkoutsProps } from './DayWorkouts';
import { MeditationRow } from './ItemRow';
import { ItemSection } from './ItemSection';
import { MealsCard } from './MealsCard';

interface DayPlanProps extends DayWorkoutsProps {
  afterHabits?: ReactNode;
}

function MeditationList({ date }: { date: DateKey }) {
  const items = useDayItems(date, 'meditation');
  return (
    <ListGroup>
      {items.map((item) => (
        <MeditationRow key={item.id} date={date} item={item} />
      ))}
    </ListGroup>
  );
}

function createSeeAllAction(accessibilityLabel: string, path: string) {
  return { label: t('habits.seeAll'), accessibilityLabel, onPress: () => router.push(path) };
}

export function DayPlan({ date, notice, afterHabits, onPickUp }: DayPlanProps) {
  const isToday = useMember(({ today }) => date === today);
  return (
    <Fragment key={date}>
      <DayWorkouts date={date} notice={notice} onPickUp={onPickUp} />
      <ItemSection
        date={date}
        type="habit"
        title={t('today.habits')}
        action={createSeeAllAction(t('habits.seeAllHabits'), '/habits')}
      >
        <DayHabitList date={date} />
      </ItemSection>
      {afterHabits}
      <ItemSection date={date} type="meal" title={t('today.meals')}>
        {isToday ? <MealsCard date={date} /> : <MealList date={date} Row={TickableMealRow} />}
      </ItemSection>
      {isToday && <PrepReminder />}
      <ItemSection
        date={date}
        type="meditation"
        title={t('today.meditation')}
        action={createSeeAllAction(t('meditation.seeAll'), '/meditations')}
      >
        <MeditationList date={date} />
      </ItemSection>
      <ActivitySection date={date} />
    </Fragment>
  );
}
