import BedDouble from 'lucide-react-native/icons/bed-double';
import { View } from 'react-native';

import { MealList } from '@/components/nutrition/MealList';
import { SwappableMealRow } from '@/components/nutrition/SwappableMealRow';
import { describePeriodOn } from '@/components/periods/periodText';
import { WorkoutChanges } from '@/components/program/WorkoutChanges';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { Tag } from '@/components/ui/display/Tag';
import { Notice } from '@/components/ui/feedback/Notice';
import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { WorkoutRoleTag } from '@/components/workouts/PlanTags';
import { WorkoutRow } from '@/components/workouts/WorkoutRow';
import { addDays, listDates, type DateKey } from '@/domain/dates';
import { getDay } from '@/domain/schedule/dayPlan';
import type { ScheduleItem } from '@/domain/schedule/types';
import { getWorkoutRole } from '@/domain/schedule/workoutItemId';
import { useMember } from '@/hooks/member/useMember';
import { useSelectedDate } from '@/hooks/member/useSelectedDate';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';

function PlannedWorkout({ date, item }: { date: DateKey; item: ScheduleItem }) {
  const workout = useMember(({ catalog }) => catalog.workouts.find(item.refId));
  if (!workout) return null;
  const workoutRole = getWorkoutRole(item);
  return (
    <Card>
      <WorkoutRow workout={workout} date={date}>
        <WorkoutRoleTag workoutRole={workoutRole} />
        {item.done && <Tag accent="done" label={t('today.workoutDone')} />}
      </WorkoutRow>
      {!item.done && (
        <View className="px-4 pb-4">
          <WorkoutChanges date={date} itemId={item.id} workout={workout} workoutRole={workoutRole} />
        </View>
      )}
    </Card>
  );
}

export function ComingDays() {
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const [date, selectDate] = useSelectedDate();
  const { items } = useMember(({ member }) => getDay(member, date, catalog));
  const periodText = useMember(({ summary }) => describePeriodOn(summary, date));
  const workoutItems = items.filter(({ type }) => type === 'workout');

  return (
    <Section title={t('coach.comingDays')}>
      <ChipGroup
        isLabelHidden
        label={t('today.chooseDay')}
        options={listDates(today, addDays(today, 7))}
        selection={date}
        getLabel={(option) => formatRelativeDate(option, today)}
        onPress={selectDate}
      />
      {periodText !== undefined && <Tag accent="calm" label={periodText} />}
      {workoutItems.map((item) => (
        <PlannedWorkout key={item.id} date={date} item={item} />
      ))}
      {workoutItems.length === 0 && (
        <Notice icon={BedDouble} accent="calm" message={t('coach.noWorkoutPlanned')} />
      )}
      <MealList date={date} Row={SwappableMealRow} />
    </Section>
  );
}
