import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { View } from 'react-native';

import { GoalCard } from '@/components/goal/GoalCard';
import { HabitStrengthRow } from '@/components/habits/HabitStrengthRow';
import { PeriodList } from '@/components/periods/PeriodList';
import { getPhotoContext } from '@/components/photos/photoText';
import { StreakTile } from '@/components/points/StreakTile';
import { describeAvoidedAllergens } from '@/components/profile/foodText';
import { describeLimits } from '@/components/profile/limitsText';
import { describeTrainingDays } from '@/components/profile/trainingDaysText';
import { describeProgramPosition } from '@/components/program/programText';
import { ProgressCharts } from '@/components/progress/ProgressCharts';
import { RecentWorkouts } from '@/components/progress/RecentWorkouts';
import { RecentRecords } from '@/components/progression/RecentRecords';
import { NotesLink } from '@/components/staffNotes/NotesLink';
import { IconButton } from '@/components/ui/controls/IconButton';
import { StatGrid, StatTile } from '@/components/ui/display/StatTile';
import { Tag } from '@/components/ui/display/Tag';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { describeEquipment } from '@/components/workouts/workoutText';
import { getCoachThreadId } from '@/domain/community/threads';
import { listActiveHabits } from '@/domain/habits/memberHabits';
import { getPregnancyPosition } from '@/domain/pregnancy/position';
import { getDayProfile } from '@/domain/schedule/dayProfile';
import { getAdherencePercent } from '@/domain/schedule/programOverview';
import { useMember } from '@/hooks/member/useMember';
import { useResolvedProfile } from '@/hooks/member/useResolvedProfile';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';
import { useMemberStore } from '@/stores/member.store';

import { ComingDays } from './ComingDays';
import { PregnancyStatusTag } from './PregnancyStatusTag';
import { StageSummary } from './StageSummary';

export function MemberOverview() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const summary = useMember((state) => state.summary);
  const profile = useResolvedProfile();
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const firstOpenDate = useMember((state) => state.firstOpenDate);
  const specialty = useMemberStore(({ account }) => account?.staff?.specialty ?? 'trainer');
  const threadId = getCoachThreadId(id, specialty);
  const percent = getAdherencePercent(summary, firstOpenDate, catalog);
  const habits = listActiveHabits(summary, today);
  const programText = joinDetails(
    catalog.programs.find(summary.enrollment.programId)?.title,
    describeProgramPosition(summary, today),
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={profile.displayName}
          subtitle={programText}
          actions={
            <IconButton
              icon={MessageCircle}
              label={t('community.message')}
              onPress={() => router.push(`/messages/${threadId}`)}
            />
          }
        />
      }
    >
      <View className="flex-row flex-wrap gap-2">
        <PregnancyStatusTag position={getPregnancyPosition(getDayProfile(summary, today))} />
        {profile.limits.length > 0 && (
          <Tag accent="streak" label={t('body.coachLimits', { limits: describeLimits(profile) })} />
        )}
        {profile.avoidedAllergens.length > 0 && (
          <Tag accent="streak" label={describeAvoidedAllergens(profile)} />
        )}
        {profile.diet !== 'none' && <Tag accent="done" label={t(`terms.diet.${profile.diet}`)} />}
        <Tag label={t(`terms.level.${profile.level}`)} />
        <Tag label={describeTrainingDays(profile)} />
        <Tag label={profile.places.map((place) => t(`terms.place.${place}`)).join(', ')} />
        <Tag label={describeEquipment(profile)} />
        {profile.goals.map((goal) => (
          <Tag key={goal} label={t(`terms.goal.${goal}`)} />
        ))}
      </View>
      <StageSummary />
      <GoalCard />
      <StatGrid>
        <StreakTile />
        <StatTile
          icon={CalendarCheck}
          accent="done"
          value={percent === null ? '–' : t('habits.percent', { percent })}
          label={t('coach.adherence')}
        />
      </StatGrid>
      <NotesLink memberId={id} />
      <ListGroup>
        <ListRow
          title={t('staffEdits.form.title')}
          onPress={() => router.push(`/coach/members/${id}/training`)}
        />
        <ListRow
          title={t('coach.assignProgram')}
          onPress={() => router.push(`/coach/members/${id}/program`)}
        />
        <ListRow
          title={t('progress.entries', getPhotoContext())}
          onPress={() => router.push(`/coach/members/${id}/entries`)}
        />
      </ListGroup>
      <PeriodList />
      <ComingDays />
      {habits.length > 0 && (
        <Section title={t('coach.habits')}>
          <ListGroup>
            {habits.map((habit) => (
              <HabitStrengthRow key={habit.id} isReadOnly habit={habit} />
            ))}
          </ListGroup>
        </Section>
      )}
      <RecentWorkouts isReadOnly maxCount={10} />
      <RecentRecords recordsPath={`/coach/members/${id}/records`} />
      <ProgressCharts emptyTitle={t('coach.noWorkouts')} />
    </Screen>
  );
}
