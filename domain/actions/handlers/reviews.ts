import { getLaterDate } from '../../dates';
import type { ActionHandler } from '../context';

export const markReview: ActionHandler<'markReview'> = (member, { weekStart, state }) => {
  const { reviewedWeeks } = member.summary;
  const latestWeek = getLaterDate(reviewedWeeks[state] ?? weekStart, weekStart);
  return {
    ...member,
    summary: { ...member.summary, reviewedWeeks: { ...reviewedWeeks, [state]: latestWeek } },
  };
};
