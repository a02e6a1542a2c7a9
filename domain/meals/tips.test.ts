import { tips } from '@/content/tips';

import { pickTip } from './tips';
import { ALLERGENS } from '../catalog/vocabulary';
import { addDays, listDates } from '../dates';

const JOINED_DATE = '2027-01-04';
const PROFILE = { diet: 'none', avoidedAllergens: [], pregnancyStatus: 'none', dueDate: null };

function listShownTips(overrides, dayCount = 90) {
  return listDates(JOINED_DATE, addDays(JOINED_DATE, dayCount - 1)).map((date) =>
    pickTip(tips, { ...PROFILE, ...overrides }, date, JOINED_DATE),
  );
}

function listShownIds(overrides, dayCount) {
  return listShownTips(overrides, dayCount).map(({ id }) => id);
}

function getDueDateAtWeek(week) {
  return addDays(JOINED_DATE, (40 - week) * 7);
}

test.each([getDueDateAtWeek(6), null])(
  'a pregnant member with dueDate %s gets the folic acid, vitamin D and caffeine tips in her first week',
  (dueDate) => {
    expect(listShownIds({ pregnancyStatus: 'pregnant', dueDate }, 7)).toEqual(
      expect.arrayContaining(['pregnancy-folic-acid', 'pregnancy-vitamin-d', 'pregnancy-caffeine']),
    );
  },
);

test('the folic acid tip is excluded from week 13', () => {
  expect(listShownIds({ pregnancyStatus: 'pregnant', dueDate: getDueDateAtWeek(13) })).not.toContain(
    'pregnancy-folic-acid',
  );
});

test.each([
  ['none', /pregnan|baby|birth|midwife|feed/],
  ['pregnant', /birth|feed/],
  ['postnatal', /pregnan/],
])('pregnancyStatus %s gets no tip matching %s', (pregnancyStatus, pattern) => {
  expect(listShownTips({ pregnancyStatus }).filter(({ text }) => pattern.test(text))).toEqual([]);
});

test.each(['none', 'pregnant', 'postnatal'])(
  'pregnancyStatus %s gets every tip that applies to it',
  (pregnancyStatus) => {
    const applicableTips = tips.filter(({ pregnancyStatuses = [pregnancyStatus] }) =>
      pregnancyStatuses.includes(pregnancyStatus),
    );

    expect(new Set(listShownTips({ pregnancyStatus }))).toEqual(new Set(applicableTips));
  },
);

test.each(ALLERGENS)('a member who avoids %s gets no tip tagged with it', (allergen) => {
  const shownTips = listShownTips({ avoidedAllergens: [allergen] });

  expect(shownTips.filter(({ allergens }) => allergens?.includes(allergen))).toEqual([]);
});

test('the glutenFree diet excludes tips tagged with gluten', () => {
  expect(listShownIds({ diet: 'glutenFree' })).not.toContain('try-wholegrain');
});

test('the vegan diet gets no tip that names an animal product', () => {
  const animalProducts = /\b(meat|chicken|fish|salmon|eggs?|milk|cheese|yogurt|honey)\b/i;

  expect(listShownTips({ diet: 'vegan' }).filter(({ text }) => animalProducts.test(text))).toEqual([]);
});

test('returns undefined for an empty tip list', () => {
  expect(pickTip([], PROFILE, JOINED_DATE, JOINED_DATE)).toBeUndefined();
});
