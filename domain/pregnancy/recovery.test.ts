import { catalog } from '@/test/support/catalog';
import { getDate } from '@/test/support/localMember';
import { updateProfile } from '@/test/support/planActions';
import { createPostnatalMember, createPregnantMember } from '@/test/support/stagePlans';

import { isRecoveringOn } from './recovery';
import { getSuggestion } from '../review/suggestion';
import { getWeeklyReview } from '../review/weeklyReview';

/** She gives birth on day 7, and records it on day 14. */
function createMemberWithLateBirthRecord() {
  const member = createPregnantMember(39);
  updateProfile(member, { pregnancyStatus: 'postnatal', birthDate: getDate(7) }, { day: 14 });
  return member;
}

function getSuggestionKind({ state, summary }, day) {
  return getSuggestion(state, getWeeklyReview(summary, getDate(day - 7)), getDate(day), catalog).kind;
}

it('starts recovery on the date of a birth that she recorded later', () => {
  const { summary } = createMemberWithLateBirthRecord();
  expect([6, 7].map((day) => isRecoveringOn(summary, getDate(day)))).toEqual([false, true]);
});

it('ends recovery at her strength stage', () => {
  const { summary } = createPostnatalMember(41, { hasHadPostnatalCheck: true });
  expect([0, 1].map((day) => isRecoveringOn(summary, getDate(day)))).toEqual([true, false]);
});

it('suggests no change in the review that follows a birth', () => {
  expect(getSuggestionKind(createMemberWithLateBirthRecord(), 14)).toBe('recovery');
});

it('suggests no change on the gentle plan', () => {
  const member = createPregnantMember(10);
  member.applyAction({ type: 'leavePerinatalPlan' });
  expect(getSuggestionKind(member, 7)).toBe('recovery');
});
