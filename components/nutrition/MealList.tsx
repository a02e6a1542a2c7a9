import type { ComponentType } from 'react';

import { ListGroup } from '@/components/ui/layout/List';
import type { DateKey } from '@/domain/dates';
import { listMealEntries } from '@/domain/meals/mealEntries';
import { getDay } from '@/domain/schedule/dayPlan';
import { useMember } from '@/hooks/member/useMember';

import { EmptySlotRow } from './EmptySlotRow';
import type { MealProps } from './MealRow';

/** The meals of `date`, each drawn by `Row`, and its empty slots. */
export function MealList({ date, Row }: { date: DateKey; Row: ComponentType<MealProps> }) {
  const entries = useMember(({ member, catalog }) => listMealEntries(getDay(member, date, catalog)));
  return (
    <ListGroup>
      {entries.map((entry) =>
        'reason' in entry ? (
          <EmptySlotRow key={entry.id} date={date} emptySlot={entry} />
        ) : (
          <Row key={entry.id} date={date} item={entry} />
        ),
      )}
    </ListGroup>
  );
}
