import { useLocalSearchParams } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { View } from 'react-native';

import { EditHabitSheet } from '@/components/habits/EditHabitSheet';
import { HabitHistory } from '@/components/habits/HabitHistory';
import { HabitPlanSection } from '@/components/habits/HabitPlanSection';
import { HabitPlant } from '@/components/habits/HabitPlant';
import { HabitRemovalButtons } from '@/components/habits/HabitRemovalButtons';
import { describeGoal, describeSchedule, getTwoMinuteVersion } from '@/components/habits/habitText';
import { HabitTodayCard } from '@/components/habits/HabitTodayCard';
import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { Notice } from '@/components/ui/feedback/Notice';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { findById } from '@/domain/collections';
import { getHabitStage } from '@/domain/habits/insights';
import { getHabitSettings, getHabitTitle, isHabitDeleted } from '@/domain/habits/memberHabits';
import { hasTwoMinuteVersion } from '@/domain/habits/recovery';
import { getHabitPercent } from '@/domain/habits/strength';
import { isToggledOn } from '@/domain/member/toggles';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';
import { formatTimeOfDay } from '@/locales/timeFormat';

export default function HabitScreen() {
  const { id: habitId } = useLocalSearchParams<{ id: string }>();
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const habit = useMember(({ summary }) => findById(summary.habits, habitId));
  const stage = useMember(({ summary, firstOpenDate }) =>
    getHabitStage(getHabitPercent(summary, habitId, firstOpenDate)),
  );
  const [isEditing, setIsEditing] = useState(false);
  if (!habit || isHabitDeleted(habit)) return <NotFoundScreen />;

  const title = getHabitTitle(habit, catalog);
  const reason = catalog.habits.find(habitId)?.reason;
  const isActive = isToggledOn(habit.events, today);
  const { goal, schedule, reminderTime } = getHabitSettings(habit, today);
  const settingsText = joinDetails(
    describeGoal(goal),
    describeSchedule(schedule),
    isActive && reminderTime && t('habits.reminderAt', { time: formatTimeOfDay(reminderTime) }),
  );

  return (
    <Screen
      header={
        <ScreenHeader
          actions={
            <Button
              variant="plain"
              size="compact"
              label={t('habits.edit')}
              onPress={() => setIsEditing(true)}
            />
          }
        />
      }
      footer={
        !isActive && (
          <Button label={t('habits.takeUpAgain')} onPress={() => dispatch({ type: 'adoptHabit', habitId })} />
        )
      }
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <PageIntro title={title} message={settingsText} />
        </View>
        <HabitPlant habitId={habitId} stage={stage} size={96} />
      </View>
      {reason ? <Text color="muted">{reason}</Text> : null}
      <HabitTodayCard habit={habit} />
      {hasTwoMinuteVersion(habit, today) && (
        <Notice
          icon={Timer}
          accent="done"
          title={t('habits.twoMinuteVersion')}
          message={getTwoMinuteVersion(habitId, catalog)}
        />
      )}
      <HabitPlanSection habit={habit} />
      <HabitHistory habit={habit} isActive={isActive} />
      <HabitRemovalButtons habitId={habitId} title={title} isActive={isActive} />
      {isEditing && <EditHabitSheet habit={habit} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
