import { createLocalMember, getDate } from '@/test/support/localMember';

import { downsampleTrend } from '../trend';
import { listProgressEntries } from './entries';
import { createProgressFormSchema } from './schema';

function parseField(field, text, units) {
  const result = createProgressFormSchema(units).safeParse({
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
  ['10 st 7', 'weightInvalid'],
])('reads the weight %j as %j', (text, expected) => {
  expect(parseField('weightKg', text, 'metric')).toBe(expected);
});

it.each([
  ['weightKg', '66', 'weightRange'],
  ['weightKg', '551', 249.9294],
  ['weightKg', '65 kg', 65],
  ['waistCm', '30"', 76.2],
  ['hipsCm', '79', 'lengthRange'],
])('in lb and in, reads %s %j as %j', (field, text, expected) => {
  expect(parseField(field, text, 'imperial')).toBe(expected);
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
