import { isDayComplete } from './dayProgress';
import { hasUnfinishedItems } from '../activity/lateActivity';
import { findLatestPendingMatch } from '../activity/watchMatches';
import type { Catalog } from '../catalog/catalog';
import type { DateKey } from '../dates';
import { isReturningFromAbsence } from '../habits/absences';
import { findHabitOffer } from '../habits/insights';
import { getDigest, getHistoryIndex } from '../member/history';
import type { Member, Summary } from '../member/types';
import { findPeriodOn } from '../periods/periods';
import { isOnGentlePlan } from '../pregnancy/gentlePlan';
import { hasDueStagePrompt } from '../pregnancy/prompts';
import { getLastWeekStart, hasReview, isReviewSeen } from '../review/weeklyReview';
import { findLatestMissedWorkout } from '../schedule/alternatives';
import { getDay } from '../schedule/dayPlan';
import { getDayProfile } from '../schedule/dayProfile';
import { findEffortOffer } from '../schedule/effortOffer';
import { getEnrollmentState } from '../schedule/enrollment';
import { listUnseenStaffEdits } from '../staff/edits';

interface NoticeContext {
  member: Member;
  summary: Summary;
  catalog: Catalog;
  /** The date that Today shows. */
  date: DateKey;
  today: DateKey;
  firstOpenDate: DateKey;
  /** True if this device has a player session that no workout card offers to resume. */
  hasUnfinishedWorkout: boolean;
}

interface NoticeRule {
  kind: string;
  /** Only a notice that changes what she should do first precedes the workout. */
  position: 'beforeWorkout' | 'afterHabits';
  /** Otherwise it is shown only while `date` is `today`. */
  appliesToAnyDate?: boolean;
  isPending: (context: NoticeContext) => boolean;
}

function hasYesterdayNotice({ member, date, today, firstOpenDate }: NoticeContext): boolean {
  if (firstOpenDate === today) return false;
  return date === firstOpenDate || (date === today && hasUnfinishedItems(member, firstOpenDate));
}

/** True all day on `date` if it began with the welcome-back notice, which says that there is nothing to catch up on. */
function isReturnDate(summary: Summary, date: DateKey): boolean {
  const history = summary.history.slice(0, getHistoryIndex(summary, date));
  return isReturningFromAbsence({ ...summary, history }, date);
}

function canOfferMissedWorkout({ member, summary, catalog, today, firstOpenDate }: NoticeContext): boolean {
  const day = getDay(member, today, catalog);
  const isRestDay =
    getEnrollmentState(summary, today) === 'active' && day.items.every(({ type }) => type !== 'workout');
  return (
    isRestDay &&
    getDigest(summary, today).workoutCount === 0 &&
    firstOpenDate === today &&
    !findPeriodOn(summary, today) &&
    !isOnGentlePlan(summary) &&
    !isReturnDate(summary, today) &&
    !isDayComplete(summary, day) &&
    Boolean(findLatestMissedWorkout(member, today, catalog))
  );
}

/** Last week's review is offered from 03:00 on Monday until she has opened it. */
function hasUnseenReview({ summary, firstOpenDate }: NoticeContext): boolean {
  const weekStart = getLastWeekStart(firstOpenDate);
  return (
    !isOnGentlePlan(summary) &&
    hasReview(summary, weekStart, firstOpenDate) &&
    !isReviewSeen(summary, weekStart)
  );
}

function hasPerinatalStage({ summary, today }: NoticeContext): boolean {
  const { stage } = getDayProfile(summary, today);
  return Boolean(stage && stage.kind !== 'gentlePlan');
}

/** Highest priority first: what expires, then what one tap answers, then what only informs. */
const NOTICE_RULES = [
  { kind: 'yesterday', position: 'beforeWorkout', appliesToAnyDate: true, isPending: hasYesterdayNotice },
  {
    kind: 'unfinishedWorkout',
    position: 'beforeWorkout',
    isPending: (context) => context.hasUnfinishedWorkout,
  },
  {
    kind: 'pause',
    position: 'beforeWorkout',
    appliesToAnyDate: true,
    isPending: ({ summary, date }) => findPeriodOn(summary, date)?.kind === 'pause',
  },
  {
    kind: 'staffEdit',
    position: 'beforeWorkout',
    isPending: ({ summary }) => listUnseenStaffEdits(summary).length > 0,
  },
  {
    kind: 'welcomeBack',
    position: 'beforeWorkout',
    isPending: ({ summary, firstOpenDate }) => isReturningFromAbsence(summary, firstOpenDate),
  },
  {
    kind: 'watchMatch',
    position: 'afterHabits',
    isPending: ({ member }) => Boolean(findLatestPendingMatch(member)),
  },
  {
    kind: 'effortOffer',
    position: 'afterHabits',
    isPending: ({ member, today, catalog }) => Boolean(findEffortOffer(member, today, catalog)),
  },
  {
    kind: 'stagePrompt',
    position: 'afterHabits',
    isPending: ({ summary, today }) => hasDueStagePrompt(getDayProfile(summary, today)),
  },
  { kind: 'missedWorkout', position: 'beforeWorkout', isPending: canOfferMissedWorkout },
  {
    kind: 'period',
    position: 'afterHabits',
    appliesToAnyDate: true,
    isPending: ({ summary, date }) => Boolean(findPeriodOn(summary, date)),
  },
  {
    kind: 'planIntro',
    position: 'afterHabits',
    isPending: ({ summary, today }) => today === summary.joinedDate && summary.otherEnrollments.length === 0,
  },
  { kind: 'review', position: 'afterHabits', isPending: hasUnseenReview },
  {
    kind: 'habitOffer',
    position: 'afterHabits',
    isPending: ({ summary, today, catalog }) => Boolean(findHabitOffer(summary, today, catalog)),
  },
  { kind: 'stage', position: 'afterHabits', isPending: hasPerinatalStage },
] as const satisfies NoticeRule[];

export type DayNotice = Pick<(typeof NOTICE_RULES)[number], 'kind' | 'position'>;

/** The one notice that Today shows. Rules of lower priority are not evaluated. */
export function findTopNotice(context: NoticeContext): DayNotice | undefined {
  const isToday = context.date === context.today;
  return NOTICE_RULES.find(
    (rule: NoticeRule) => (isToday || rule.appliesToAnyDate) && rule.isPending(context),
  );
}
