import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActivitySection } from '@/components/activity/ActivitySection';
import { AfterFirstDraw } from '@/components/ui/layout/FirstDraw';
import { ListGroup } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import type { Day, ItemType } from '@/domain/member/types';
import { t } from '@/locales';

import { DayWorkouts } from './DayWorkouts';
import { HabitRow, MeditationRow } from './ItemRow';
import { MealList } from './MealList';

interface DayPlanProps {
  day: Day;
  /** Shown under the workout, so that they never push its Start button out of view. */
  offers?: ReactNode;
  footer?: ReactNode;
  /** Called after she has brought this day's missed workout to today. */
  onPickUp: () => void;
}

export function DayPlan({ day, offers, footer, onPickUp }: DayPlanProps) {
  const listItems = (type: ItemType) => day.items.filter((item) => item.type === type);

  return (
    <>
      <DayWorkouts day={day} onPickUp={onPickUp} />
      <AfterFirstDraw>
        {offers}
        <Section title={t('today.meals')}>
          <MealList day={day} />
        </Section>
        <Section
          title={t('today.meditation')}
          action={{
            label: t('habits.seeAll'),
            accessibilityLabel: t('meditation.seeAll'),
            onPress: () => router.push('/meditations'),
          }}
        >
          <ListGroup>
            {listItems('meditation').map((item) => (
              <MeditationRow key={item.id} day={day} item={item} />
            ))}
          </ListGroup>
        </Section>
        <Section
          title={t('today.habits')}
          action={{
            label: t('habits.seeAll'),
            accessibilityLabel: t('habits.seeAllHabits'),
            onPress: () => router.push('/habits'),
          }}
        >
          <ListGroup>
            {listItems('habit').map((item) => (
              <HabitRow key={item.id} day={day} item={item} />
            ))}
          </ListGroup>
        </Section>
        <ActivitySection day={day} />
        {footer}
      </AfterFirstDraw>
    </>
  );
}
