import sample from '@/test/storedData/version1.json';
import { catalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';

import { migrateDeviceRecord, migrateDocument } from './migrate';
import { createSession } from '../player/session';

// These fail when a stored field is added with no default in version2.ts.

const summaryPath = `members/${sample.userIds.member}`;
const migrated = {
  summary: migrateDocument('members', sample.firestore[summaryPath]),
  day: migrateDocument('days', sample.firestore[`${summaryPath}/days/2026-12-28`]),
};

const newMember = createLocalMember();
const current = { summary: newMember.summary, day: newMember.readDay(0) };

function listMissingFields(migratedValue, currentValue) {
  return Object.keys(currentValue).filter((field) => !(field in migratedValue));
}

it.each([
  ['summary', ({ summary }) => summary],
  ['profile', ({ summary }) => summary.profile],
  ['habit', ({ summary }) => summary.habits[0]],
  ['day', ({ day }) => day],
  ["day's facts", ({ day }) => day.facts],
  ['meal item', ({ day }) => day.items.find(({ type }) => type === 'meal')],
])('gives a version 1 %s every field of a new one', (_name, selectValue) => {
  expect(listMissingFields(selectValue(migrated), selectValue(current))).toEqual([]);
});

it('takes the offset of her opened date from her profile', () => {
  expect(migrated.summary.openedUtcOffsetMinutes).toBe(-300);
});

it('gives a version 1 workout in progress every field of a new one', () => {
  const start = { at: 0, zone: 'UTC', utcOffsetMinutes: 0 };
  const storedSession = {
    logId: 'log',
    workoutId: 'five-minute-wake-up',
    format: 'gif',
    start,
    status: 'paused',
    positionMs: 61_000,
    extraRestMs: 0,
    trainedMs: 61_000,
    updatedAt: 61_000,
    easierMoveIds: [],
  };
  const newSession = createSession('log', catalog.workouts.find('five-minute-wake-up'), start);
  expect(listMissingFields(migrateDeviceRecord('player', storedSession, 1), newSession)).toEqual([]);
});
