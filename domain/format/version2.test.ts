import version1 from '@/test/storedData/version1.json';
import version2 from '@/test/storedData/version2.json';
import { catalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';
import { createVersion1Catalog, decodeSampleMember, parseRecord } from '@/test/support/storedSamples';

import { migrateDeviceRecord, migrateDocument } from './migrate';
import { catalogContentSchema } from '../catalog/schema';
import { NO_MESSAGES } from '../community/threads';
import { isRecipeSuitable } from '../meals/suitability';
import { createAccount } from '../member/account';
import { createSession } from '../player/session';

function migrateSample(sample, formatVersion) {
  const { firestore, device, userIds } = sample;
  const { summary, days } = decodeSampleMember(sample);
  return {
    summary,
    day: days['2026-12-28'],
    account: migrateDocument('users', firestore[`users/${userIds.member}`]),
    thread: migrateDocument('threads', firestore[`threads/${userIds.member}_trainer`]),
    session: migrateDeviceRecord(
      'player',
      parseRecord(device[`user/${userIds.member}/player`]),
      formatVersion,
    ),
  };
}

const newMember = createLocalMember();
const start = { at: 0, zone: 'UTC', utcOffsetMinutes: 0 };
const current = {
  summary: newMember.summary,
  day: newMember.readDay(0),
  account: createAccount('member@example.test', 0),
  thread: NO_MESSAGES,
  session: createSession('log', catalog.workouts.find('five-minute-wake-up'), start),
};

function listMissingFields(migratedValue, currentValue) {
  return Object.keys(currentValue).filter((field) => !(field in migratedValue));
}

// These fail when a stored field is added with no default in a migration step.
describe.each([
  [1, version1],
  [2, version2],
])('the migrated version %i sample', (formatVersion, sample) => {
  const migrated = migrateSample(sample, formatVersion);

  it.each([
    ['account', ({ account }) => account],
    ['summary', ({ summary }) => summary],
    ['profile', ({ summary }) => summary.profile],
    ['habit', ({ summary }) => summary.habits[0]],
    ['day', ({ day }) => day],
    ["day's facts", ({ day }) => day.facts],
    ['meal item', ({ day }) => day.items.find(({ type }) => type === 'meal')],
    ['thread', ({ thread }) => thread],
    ['workout in progress', ({ session }) => session],
  ])('has every field of a new %s', (_name, selectValue) => {
    expect(listMissingFields(selectValue(migrated), selectValue(current))).toEqual([]);
  });

  it('has every required field of a new enrollment', () => {
    const { workoutDayIndexes, ...requiredFields } = current.summary.enrollment;
    expect(listMissingFields(migrated.summary.enrollment, requiredFields)).toEqual([]);
  });
});

it('takes the offset of a version 1 member’s opened date from her profile', () => {
  expect(migrateSample(version1, 1).summary.openedUtcOffsetMinutes).toBe(-300);
});

describe('the catalogue that release 1.0 cached', () => {
  const version1Catalog = createVersion1Catalog();

  it.each(['moves', 'workouts', 'programs', 'recipes', 'tips', 'meditations', 'habits', 'badges'])(
    'has %s that match the current schema',
    (section) => {
      const { error } = catalogContentSchema.shape[section].min(1).safeParse(version1Catalog[section].list());
      expect(error).toBeUndefined();
    },
  );

  it('offers no recipe whose avoided allergen only the current catalogue lists', () => {
    const profile = { ...current.summary.profile, avoidedAllergens: ['sesame'] };
    expect(isRecipeSuitable(version1Catalog.recipes.find('maple-tempeh-breakfast-roll'), profile)).toBe(
      false,
    );
  });
});
