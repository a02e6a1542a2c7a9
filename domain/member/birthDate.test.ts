import { getDate } from '@/test/support/localMember';
import { createPostnatalMember, createPregnantMember } from '@/test/support/stagePlans';

const createBirthUpdate = (day) => ({
  type: 'updateProfile',
  changes: { pregnancyStatus: 'postnatal', birthDate: getDate(day) },
});

it('refuses completeOnboarding with a future birthDate', () => {
  expect(() => createPostnatalMember(-1)).toThrow('futureDate');
});

it('refuses updateProfile with a future birthDate', () => {
  expect(createPregnantMember(39).tryAction(createBirthUpdate(1))).toBe('futureDate');
});

it('accepts a birthDate equal to the date of the action', () => {
  const member = createPregnantMember(39);
  member.applyAction(createBirthUpdate(0));
  expect(member.summary.profile.birthDate).toBe(getDate(0));
});
