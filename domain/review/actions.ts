import { z } from 'zod/v3';

import { defineAction } from '../actions/definition';
import { refuseUnless } from '../actions/refusal';
import { getLaterDate } from '../dates';
import { dateKeySchema } from '../validation';
import { hasReview } from './weeklyReview';

export const markReview = defineAction({
  type: 'markReview',
  fields: { weekStart: dateKeySchema, state: z.enum(['seen', 'accepted']) },
  isBookkeeping: true,
  handleAction(member, { weekStart, state }, { today }) {
    refuseUnless(hasReview(member.summary, weekStart, today), 'itemNotFound');
    const { reviewedWeeks } = member.summary;
    const latestWeek = getLaterDate(reviewedWeeks[state] ?? weekStart, weekStart);
    return {
      ...member,
      summary: { ...member.summary, reviewedWeeks: { ...reviewedWeeks, [state]: latestWeek } },
    };
  },
});
