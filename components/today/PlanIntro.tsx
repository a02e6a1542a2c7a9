import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';

import { describeLimits } from '@/components/profile/limitsText';
import { describeTrainingDays } from '@/components/profile/trainingDaysText';
import { Notice } from '@/components/ui/feedback/Notice';
import type { Program } from '@/domain/catalog/schema';
import { addDays, listDates, type DateKey } from '@/domain/dates';
import { getDigest } from '@/domain/member/history';
import type { Summary } from '@/domain/member/types';
import { getWorkoutRole } from '@/domain/schedule/workoutItemId';
import { useDayItems } from '@/hooks/member/useDayItems';
import { useMember } from '@/hooks/member/useMember';
import { useResolvedProfile } from '@/hooks/member/useResolvedProfile';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

function describeReason({ profile, enrollment }: Summary): string {
  if (profile.pregnancyStatus !== 'none') return t(`plan.intro.stageReason.${profile.pregnancyStatus}`);
  return t('plan.intro.reason', {
    weeks: enrollment.weeks,
    level: t(`terms.level.${profile.level}`).toLowerCase(),
    goals: profile.goals.map((goal) => t(`terms.goal.${goal}`).toLowerCase()).join(', '),
    count: profile.goals.length,
  });
}

function describeNextWorkout(summary: Summary, today: DateKey): string | undefined {
  const tomorrow = addDays(today, 1);
  const date = listDates(tomorrow, addDays(today, 7)).find(
    (candidate) => getDigest(summary, candidate).plannedWorkoutCount > 0,
  );
  if (date === tomorrow) return t('plan.intro.firstWorkoutTomorrow');
  return date && t('plan.intro.firstWorkout', { date: formatDate(date, 'long') });
}

function PlanIntroNotice({ program }: { program: Program }) {
  const profile = useResolvedProfile();
  const today = useMember((state) => state.today);
  const hasMainWorkout = useDayItems(today, 'workout').some((item) => getWorkoutRole(item) === 'main');
  const reason = useMember(({ summary }) => describeReason(summary));
  const nextWorkoutText = useMember(({ summary }) => describeNextWorkout(summary, today));
  const lines = [
    reason,
    describeTrainingDays(profile),
    profile.limits.length > 0 && t('plan.intro.limits', { limits: describeLimits(profile).toLowerCase() }),
    !hasMainWorkout && nextWorkoutText,
  ];
  return (
    <Notice
      icon={Route}
      accent="done"
      title={t('plan.intro.title', { title: program.title })}
      message={lines.filter(Boolean).join('\n')}
      actions={[{ label: t('plan.intro.changeDays'), onPress: () => router.push('/settings/days') }]}
    />
  );
}

/** Explains the program that onboarding assigned, on the date that she joined. */
export function PlanIntro() {
  const program = useMember(({ summary, today, catalog }) => {
    const isFirstPlan = today === summary.joinedDate && summary.otherEnrollments.length === 0;
    return isFirstPlan ? catalog.programs.find(summary.enrollment.programId) : undefined;
  });
  return program && <PlanIntroNotice program={program} />;
}
