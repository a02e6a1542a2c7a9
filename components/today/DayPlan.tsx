import BedDouble from 'lucide-react-native/icons/bed-double';

import { ListGroup } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { Day, ItemType } from '@/domain/member/types';
import { t } from '@/locales';

import { HabitRow, MealRow, MeditationRow } from './ItemRow';
import { WorkoutCard } from './WorkoutCard';

export function DayPlan({ day }: { day: Day }) {
  const listItems = (type: ItemType) => day.items.filter((item) => item.type === type);
  const workouts = listItems('workout');

  return (
    <>
      {workouts.map((item) => (
        <WorkoutCard key={item.id} day={day} item={item} />
      ))}
      {workouts.length === 0 && (
        <Notice
          icon={BedDouble}
          accent="calm"
          title={t('today.restDayTitle')}
          message={t('today.restDayMessage')}
        />
      )}
      <Section title={t('today.meals')}>
        <ListGroup>
          {listItems('meal').map((item) => (
            <MealRow key={item.id} day={day} item={item} />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('today.meditation')}>
        <ListGroup>
          {listItems('meditation').map((item) => (
            <MeditationRow key={item.id} day={day} item={item} />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('today.habits')}>
        <ListGroup>
          {listItems('habit').map((item) => (
            <HabitRow key={item.id} day={day} item={item} />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
