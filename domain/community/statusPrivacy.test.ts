import * as fc from 'fast-check';

import { pairedHistoryArbitrary, simulatePairedHistory } from '@/test/support/pairedHistory';

import { findPeerProgramId, getPublicRows } from './publicRows';
import { createSharedWeek } from './sharedWeek';
import { editableProfileSchema } from '../member/profile';
import { ORDINARY_STATUS } from '../schedule/ordinaryEnrollment';

const SEED = 20280105;
const RUN_COUNT = Number(process.env.PRIVACY_RUNS ?? 30);

/** The control member sends these unchanged. A field about a pregnancy or a birth belongs in `ORDINARY_STATUS`. */
const SHARED_FIELDS = [
  'displayName',
  'goals',
  'level',
  'places',
  'equipment',
  'gymEquipment',
  'ownedWeightsKg',
  'minutesPerDay',
  'trainingDays',
  'limits',
  'weekendReminderTime',
  'diet',
  'reminderTime',
  'leaderboardVisible',
  'hasSeenSafetyAdvice',
  'classRemindersOn',
  'habitRemindersOn',
  'habitReminderTime',
  'avoidedAllergens',
  'dinnerHouseholdSize',
  'plannedMealSlots',
  'previousMealSlots',
  'meditationOn',
  'isVisibleToPregnancyPeers',
  'isWeekShared',
  'units',
  'photoId',
];

const results = fc
  .sample(pairedHistoryArbitrary, { seed: SEED, numRuns: RUN_COUNT })
  .flatMap(simulatePairedHistory);

it('gives the same public rows after every action, whatever her pregnancy status', () => {
  for (const { subject, control } of results) {
    const { action } = subject;
    expect({ action, rows: getPublicRows(subject.member.summary) }).toEqual({
      action,
      rows: getPublicRows(control.member.summary),
    });
  }
});

it('gives the same shared week after every action, whatever her pregnancy status', () => {
  for (const { subject, control } of results) {
    const { action } = subject;
    expect({ action, week: createSharedWeek(subject.member.summary) }).toEqual({
      action,
      week: createSharedWeek(control.member.summary),
    });
  }
});

it('lists a member who never reports a status among the peers of her own program', () => {
  for (const { control } of results) {
    expect(findPeerProgramId(control.member.summary)).toBe(control.member.summary.enrollment.programId);
  }
});

// The tests below fail when a new profile field or action escapes the comparison above.

it('classifies every profile field as shared or as part of her status', () => {
  expect(new Set(Object.keys(editableProfileSchema.shape))).toEqual(
    new Set([...SHARED_FIELDS, ...Object.keys(ORDINARY_STATUS)]),
  );
});

it('never gives the control member a status', () => {
  for (const { control } of results) expect(control.member.summary.profile).toMatchObject(ORDINARY_STATUS);
});

it.each(Object.keys(ORDINARY_STATUS))('varies the %s of the subject', (field) => {
  expect(new Set(results.map(({ subject }) => subject.member.summary.profile[field])).size).toBeGreaterThan(
    1,
  );
});
