import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';
import { createLocalMember } from '@/test/support/localMember';

const createOnboarding = (deviceUnits) => ({
  type: 'completeOnboarding',
  answers: buildOnboardingAnswers(),
  deviceUnits,
});

it('defaults to metric for an onboarding without deviceUnits', () => {
  expect(createLocalMember().summary.profile.units).toBe('metric');
});

it('ignores the deviceUnits of a later onboarding', () => {
  const member = createLocalMember();
  member.applyAction(createOnboarding('imperial'));
  expect(member.summary.profile.units).toBe('metric');
});

it('applies the deviceUnits of an earlier onboarding that arrives late', () => {
  const member = createLocalMember();
  member.applyAction(createOnboarding('imperial'), { day: -1 });
  expect(member.summary.profile.units).toBe('imperial');
});

it('keeps the units that she chose when an earlier onboarding arrives late', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'updateProfile', changes: { units: 'imperial' } });
  member.applyAction(createOnboarding('metric'), { day: -1 });
  expect(member.summary.profile.units).toBe('imperial');
});
