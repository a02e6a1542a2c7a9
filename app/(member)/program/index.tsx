import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';

import { PeriodList } from '@/components/periods/PeriodList';
import { PeriodNotice } from '@/components/periods/PeriodNotice';
import { StageControls } from '@/components/pregnancy/StageControls';
import { StageNotice } from '@/components/pregnancy/StageNotice';
import { AskCoachRow } from '@/components/program/AskCoachRow';
import { CompletionCard } from '@/components/program/CompletionCard';
import { ProgramPlaceNotice } from '@/components/program/ProgramPlaceNotice';
import { ProgramProgress } from '@/components/program/ProgramProgress';
import { ProgramWeek } from '@/components/program/ProgramWeek';
import { WorkoutLevelNotice } from '@/components/program/WorkoutLevelNotice';
import { IconSquare } from '@/components/ui/display/Icon';
import { Tag } from '@/components/ui/display/Tag';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { findPeriodOn } from '@/domain/periods/periods';
import { isOnGentlePlan } from '@/domain/pregnancy/gentlePlan';
import { getEnrollmentState, getProgramDay } from '@/domain/schedule/enrollment';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export default function ProgramScreen() {
  const summary = useMember((state) => state.summary);
  const profile = useMember((state) => state.profile);
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const { enrollment } = summary;
  const program = catalog.programs.find(enrollment.programId);
  const state = getEnrollmentState(summary, today);
  const period = findPeriodOn(summary, today);
  const currentWeek = getProgramDay(summary, today).week;
  // The gentle plan is open-ended, so it shows no progress and only one week ahead.
  const isGentle = isOnGentlePlan(summary);
  const weekCount = isGentle ? Math.min(currentWeek + 1, enrollment.weeks) : enrollment.weeks;

  return (
    <Screen header={<ScreenHeader title={t('program.title')} />}>
      {state === 'completed' ? (
        <CompletionCard />
      ) : (
        program && <PageIntro title={program.title} message={program.description} />
      )}
      {enrollment.adjustedByCoach && <Tag accent="calm" label={t('program.adjustedByCoach')} />}
      {!isGentle && <ProgramProgress />}
      {state !== 'completed' && (
        <>
          <StageNotice />
          <StageControls />
        </>
      )}
      {state !== 'completed' && !isGentle && program && (
        <>
          <ProgramPlaceNotice program={program} />
          <WorkoutLevelNotice program={program} profile={profile} />
        </>
      )}
      {period && <PeriodNotice period={period} />}
      {Array.from({ length: weekCount }, (_, index) => (
        <ProgramWeek
          key={`${enrollment.id}/${index}`}
          week={index + 1}
          isCurrent={index + 1 === currentWeek}
        />
      ))}
      <PeriodList />
      <ListGroup>
        <AskCoachRow
          title={program?.title ?? t('program.title')}
          week={Math.min(currentWeek, enrollment.weeks)}
        />
        <ListRow
          leading={<IconSquare icon={Repeat} accent="primary" />}
          title={t('program.change')}
          onPress={() => router.push('/program/choose')}
        />
      </ListGroup>
    </Screen>
  );
}
