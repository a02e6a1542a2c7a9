import { buildOnboardingAnswers } from '@/dev/backend/onboardingAnswers';

import { findLevelMismatch } from './programLevel';

it.each([
  ['beginner', { level: 'beginner' }, null],
  ['advanced', { level: 'beginner' }, 'profileLevel'],
  ['beginner', { level: 'advanced' }, 'profileLevel'],
  ['intermediate', { level: 'beginner', pregnancyStatus: 'pregnant' }, 'profileLevel'],
  ['intermediate', { level: 'advanced', pregnancyStatus: 'pregnant' }, null],
  ['intermediate', { level: 'intermediate', pregnancyStatus: 'postnatal' }, 'postnatalCheck'],
  ['beginner', { level: 'intermediate', pregnancyStatus: 'postnatal' }, null],
])('a program of level %s has, for %j, the mismatch %s', (level, answers, expected) => {
  expect(findLevelMismatch({ level }, buildOnboardingAnswers(answers))).toBe(expected);
});
