import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ActivitySection } from '@/components/activity/ActivitySection';
import { ListGroup } from '@/components/ui/layout/List';
import { Section } from '@/components/ui/layout/Section';
import type { DateKey } from '@/domain/dates';
import { useDayItems } from '@/hooks/member/useDayItems';
import { t } from '@/locales';

import { DayWorkouts } from './DayWorkouts';
import { HabitRow, MeditationRow } from './ItemRow';
import { MealList } from './MealList';

interface DayPlanProps {
  date: DateKey;
  /** Shown under the workout, so that they never push its Start button out of view. */
  offers?: ReactNode;
  footer?: ReactNode;
  /** Called after she has brought this day's missed workout to today. */
  onPickUp: () => void;
}

const ITEM_ROWS = { meditation: MeditationRow, habit: HabitRow };

function ItemList({ date, type }: { date: DateKey; type: keyof typeof ITEM_ROWS }) {
  const items = useDayItems(date, type);
  const Row = ITEM_ROWS[type];
  return (
    <ListGroup>
      {items.map((item) => (
        <Row key={item.id} date={date} item={item} />
      ))}
    </ListGroup>
  );
}

export function DayPlan({ date, offers, footer, onPickUp }: DayPlanProps) {
  return (
    <>
      <DayWorkouts date={date} onPickUp={onPickUp} />
      {offers}
      <Section title={t('today.meals')}>
        <MealList date={date} />
      </Section>
      <Section
        title={t('today.meditation')}
        action={{
          label: t('habits.seeAll'),
          accessibilityLabel: t('meditation.seeAll'),
          onPress: () => router.push('/meditations'),
        }}
      >
        <ItemList date={date} type="meditation" />
      </Section>
      <Section
        title={t('today.habits')}
        action={{
          label: t('habits.seeAll'),
          accessibilityLabel: t('habits.seeAllHabits'),
          onPress: () => router.push('/habits'),
        }}
      >
        <ItemList date={date} type="habit" />
      </Section>
      <ActivitySection date={date} />
      {footer}
    </>
  );
}
