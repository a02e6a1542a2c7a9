import { createLocalMember, getDate } from '@/test/support/localMember';

import { downsampleTrend } from '../trend';
import { listProgressEntries } from './entries';
import { toDisplayValue } from './measures';
import { createProgressFormSchema } from './schema';

function parseField(field, text, units, editedEntry) {
  const result = createProgressFormSchema(units, editedEntry).safeParse({
    date: '2027-01-04',
    weightKg: '',
    waistCm: '',
    hipsCm: '',
    note: '',
    [field]: text,
  });
  return result.success ? result.data[field] : result.error.issues[0].message;
}

it.each([
  ['65,5', 65.5],
  ['65.5', 65.5],
  [' 65.5 kg ', 65.5],
  ['65.5KG', 65.5],
  ['６５．５', 65.5],
  ['٦٥٫٥', 65.5],
  ['65.', 65],
  ['150 lbs', 68.0389],
  ['30', 30],
  ['250', 250],
  ['  ', null],
  ['29.9', 'weightRange'],
  ['250.1', 'weightRange'],
  ['6,5,5', 'weightInvalid'],
  ['-65', 'weightInvalid'],
  ['1e2', 'weightInvalid'],
  ['65 cm', 'weightInvalid'],
  ['10 4', 'weightInvalid'],
  ['10 st 14', 'stonesInvalid'],
  ['10.4 st', 'stonesInvalid'],
  ['10½ st 4', 'stonesInvalid'],
  ['10 st 4 kg', 'stonesInvalid'],
  ['65.555', 'measurePrecision'],
])('reads the weight %j as %j', (text, expected) => {
  expect(parseField('weightKg', text, 'metric')).toBe(expected);
});

it.each([
  ['weightKg', '66', 'weightRange'],
  ['weightKg', '551', 249.9294],
  ['weightKg', '65 kg', 65],
  ['waistCm', '30"', 76.2],
  ['waistCm', '80 cm', 80],
  ['waistCm', '321/2', 'lengthInvalid'],
  ['waistCm', '32 1/0', 'lengthInvalid'],
  ['waistCm', '10 st', 'lengthInvalid'],
  ['hipsCm', '79', 'lengthRange'],
])('in lb and in, reads %s %j as %j', (field, text, expected) => {
  expect(parseField(field, text, 'imperial')).toBe(expected);
});

const getDisplayValue = (field, text, units) => toDisplayValue(parseField(field, text, units), field, units);

it.each([
  ['10 st 4', 65.32],
  ['10st4lb', 65.32],
  ['10 St. 4 lbs.', 65.32],
  ['10 stone, 4 pounds', 65.32],
  ['10 stone and 4', 65.32],
  ['10 st 4½', 65.54],
  ['10½ stone', 66.68],
  ['11 stone', 69.85],
])('displays %j as %d kg', (text, expected) => {
  expect(getDisplayValue('weightKg', text, 'metric')).toBe(expected);
});

it.each(['32 1/2', '32½', '32 ½ in', '32-1/2"', '32 and 1/2 inches', "32.5''", '32.5’’'])(
  'displays %j as 32.5 in',
  (text) => {
    expect(getDisplayValue('waistCm', text, 'imperial')).toBe(32.5);
  },
);

describe.each([100, 8])('every multiple of 1/%d', (denominator) => {
  it.each([
    ['weightKg', 'metric', 50],
    ['weightKg', 'imperial', 150],
    ['waistCm', 'metric', 70],
    ['waistCm', 'imperial', 25],
  ])('of %s in %s units from %d is displayed as typed', (field, units, min) => {
    const values = Array.from(
      { length: 20 * denominator },
      (_, index) => (min * denominator + index) / denominator,
    );
    expect(values.map((value) => getDisplayValue(field, String(value), units))).toEqual(values);
  });
});

it('keeps a weight that was entered in kg while its text in lb is unchanged', () => {
  expect(parseField('weightKg', '143.3', 'imperial', { weightKg: 65 })).toBe(65);
});

describe('an entry', () => {
  const entry = {
    id: 'entry',
    date: getDate(0),
    weightKg: 65,
    waistCm: null,
    hipsCm: null,
    photoIds: [],
    note: '',
  };

  it('stays deleted when an earlier edit arrives afterwards', () => {
    const member = createLocalMember();
    member.applyAction(
      { type: 'removeProgressEntry', entryId: entry.id, date: entry.date },
      { time: '10:00' },
    );
    member.applyAction({ type: 'saveProgressEntry', entry }, { time: '09:00' });
    expect(listProgressEntries(member.state.progress)).toEqual([]);
  });

  it('is accepted for a year before she joined, and listed first', () => {
    const member = createLocalMember();
    const earlierEntry = { ...entry, id: 'earlier', date: '2024-06-01' };
    member.applyAction({ type: 'saveProgressEntry', entry });
    member.applyAction({ type: 'saveProgressEntry', entry: earlierEntry });
    expect(listProgressEntries(member.state.progress)).toEqual([earlierEntry, entry]);
  });

  it('is refused for a date before 2000', () => {
    expect(
      createLocalMember().tryAction({ type: 'saveProgressEntry', entry: { ...entry, date: '1999-12-31' } }),
    ).toBe('invalidAction');
  });

  it('is refused for a future date', () => {
    expect(
      createLocalMember().tryAction({ type: 'saveProgressEntry', entry: { ...entry, date: getDate(1) } }),
    ).toBe('futureDate');
  });
});

it('reduces a thousand points to the limit, keeping both ends', () => {
  const points = Array.from({ length: 1000 }, (_, epochDay) => ({ epochDay, value: epochDay % 7 }));
  const reduced = downsampleTrend(points, 60);
  expect([reduced.length, reduced[0], reduced.at(-1)]).toEqual([60, points[0], points[999]]);
});
