import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Flower2 from 'lucide-react-native/icons/flower-2';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Target from 'lucide-react-native/icons/target';

import { describeLimits } from '@/components/profile/limitsText';
import { describeTrainingDays } from '@/components/profile/trainingDaysText';
import { IconLine } from '@/components/ui/display/IconLine';
import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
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

function PlanIntroCard({ program }: { program: Program }) {
  const profile = useResolvedProfile();
  const today = useMember((state) => state.today);
  const hasMainWorkout = useDayItems(today, 'workout').some((item) => getWorkoutRole(item) === 'main');
  const reason = useMember(({ summary }) => describeReason(summary));
  const nextWorkoutText = useMember(({ summary }) => describeNextWorkout(summary, today));
  return (
    <Card className="gap-2 p-4">
      <Text role="heading" aria-level={2} variant="strong">
        {t('plan.intro.title', { title: program.title })}
      </Text>
      <IconLine icon={Target} text={reason} />
      <IconLine icon={CalendarDays} text={describeTrainingDays(profile)} />
      {profile.limits.length > 0 && (
        <IconLine
          icon={PersonStanding}
          text={t('plan.intro.limits', { limits: describeLimits(profile).toLowerCase() })}
        />
      )}
      {!hasMainWorkout && nextWorkoutText !== undefined && <IconLine icon={Flag} text={nextWorkoutText} />}
      <IconLine icon={Flower2} text={t('today.progressHelp')} />
    </Card>
  );
}

/** Explains the program that onboarding assigned. */
export function PlanIntro() {
  const program = useMember(({ summary, catalog }) => catalog.programs.find(summary.enrollment.programId));
  return program && <PlanIntroCard program={program} />;
}
