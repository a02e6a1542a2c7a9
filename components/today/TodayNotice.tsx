import type { ComponentType } from 'react';

import { LatestWatchMatchNotice } from '@/components/activity/WatchMatchNotice';
import { HabitOfferNotice, WelcomeBackNotice } from '@/components/habits/HabitNotices';
import { DatePeriodNotice } from '@/components/periods/PeriodNotice';
import { StageNotice } from '@/components/pregnancy/StageNotice';
import { EffortOfferNotice } from '@/components/program/EffortOfferNotice';
import { ReviewNotice } from '@/components/review/ReviewNotice';
import type { DateKey } from '@/domain/dates';
import type { DayNotice } from '@/domain/today/notices';

import { MissedWorkoutNotice } from './MissedWorkoutNotice';
import { PlanIntro } from './PlanIntro';
import { ResumeNotice } from './ResumeNotice';
import { StaffEditNotice } from './StaffEditNotice';
import { YesterdayNotice } from './YesterdayNotice';

interface NoticeProps {
  date: DateKey;
  onSelectDate: (date: DateKey) => void;
}

const NOTICE_COMPONENTS: Record<DayNotice['kind'], ComponentType<NoticeProps>> = {
  yesterday: YesterdayNotice,
  unfinishedWorkout: ResumeNotice,
  pause: DatePeriodNotice,
  staffEdit: StaffEditNotice,
  welcomeBack: WelcomeBackNotice,
  watchMatch: LatestWatchMatchNotice,
  effortOffer: EffortOfferNotice,
  stagePrompt: StageNotice,
  missedWorkout: MissedWorkoutNotice,
  period: DatePeriodNotice,
  planIntro: PlanIntro,
  review: ReviewNotice,
  habitOffer: HabitOfferNotice,
  stage: StageNotice,
};

/** Draws the notice that `findTopNotice` selected. */
export function TodayNotice({ kind, ...props }: NoticeProps & Pick<DayNotice, 'kind'>) {
  const NoticeComponent = NOTICE_COMPONENTS[kind];
  return <NoticeComponent {...props} />;
}
