import * as fc from 'fast-check';

import { catalog } from '@/test/support/catalog';
import { createLocalAction, createLocalMember, getDate } from '@/test/support/localMember';

import { listProgressEntries } from './entries';
import { applyAction } from '../actions/applyAction';

const FIRST_YEAR_DATE = getDate(0);
const NEXT_YEAR_DAY = 365;
const NEXT_YEAR_DATE = getDate(NEXT_YEAR_DAY);

const member = createLocalMember();
member.applyAction({ type: 'openDay' }, { day: NEXT_YEAR_DAY });

function createVersion1Save(time, { previousDate, ...values }) {
  const entry = {
    id: 'entry',
    date: FIRST_YEAR_DATE,
    weightKg: 65,
    waistCm: null,
    hipsCm: null,
    photoIds: [],
    note: '',
    ...values,
  };
  return createLocalAction({ type: 'saveProgressEntry', entry, previousDate }, { day: NEXT_YEAR_DAY, time });
}

function createSave(time, { removedPhotoIds = [], ...values }) {
  return { ...createVersion1Save(time, values), removedPhotoIds };
}

function createRemoval(time, removedPhotoIds, date = FIRST_YEAR_DATE) {
  const payload = { type: 'removeProgressEntry', entryId: 'entry', date, removedPhotoIds };
  return createLocalAction(payload, { day: NEXT_YEAR_DAY, time });
}

function listEntriesAfter(actions) {
  const environment = { catalog, actor: 'member' };
  return listProgressEntries(
    actions.reduce((state, action) => applyAction(state, action, environment), member.state).progress,
  );
}

describe.each([
  ['in order', (actions) => actions],
  ['in reverse order', (actions) => [...actions].reverse()],
])('with actions arriving %s', (_, orderActions) => {
  const listEntries = (...actions) => listEntriesAfter(orderActions(actions));

  it('an edit on a second phone keeps a photo added on the first', () => {
    expect(
      listEntries(createSave('09:00', { photoIds: ['front'] }), createSave('10:00', { weightKg: 64 })),
    ).toMatchObject([{ weightKg: 64, photoIds: ['front'] }]);
  });

  it('an edit on a second phone does not restore a photo removed on the first', () => {
    expect(
      listEntries(
        createSave('09:00', { removedPhotoIds: ['front'] }),
        createSave('10:00', { photoIds: ['front'] }),
      ),
    ).toMatchObject([{ photoIds: [] }]);
  });

  it('the photos of two phones are all kept when they exceed the limit together', () => {
    expect(
      listEntries(
        createSave('09:00', { photoIds: ['a', 'b', 'c'] }),
        createSave('10:00', { photoIds: ['f', 'e', 'd'] }),
      ),
    ).toMatchObject([{ photoIds: ['f', 'e', 'd', 'a', 'b', 'c'] }]);
  });

  it('a move to another year keeps a photo added on another phone', () => {
    expect(
      listEntries(
        createSave('09:00', { photoIds: ['front'] }),
        createSave('10:00', { date: NEXT_YEAR_DATE, previousDate: FIRST_YEAR_DATE }),
      ),
    ).toMatchObject([{ date: NEXT_YEAR_DATE, photoIds: ['front'] }]);
  });

  it('an edit of an entry that another phone moved to another year does not duplicate it', () => {
    expect(
      listEntries(
        createSave('09:00', { date: NEXT_YEAR_DATE, previousDate: FIRST_YEAR_DATE }),
        createSave('10:00', { weightKg: 64 }),
      ),
    ).toMatchObject([{ date: FIRST_YEAR_DATE, weightKg: 64 }]);
  });

  it('an edit after a removal restores the entry without its deleted photos', () => {
    expect(
      listEntries(createRemoval('09:00', ['front']), createSave('10:00', { photoIds: ['front', 'side'] })),
    ).toMatchObject([{ photoIds: ['side'] }]);
  });

  it('a version 1 save removes a version 1 photo by omitting it', () => {
    expect(
      listEntries(
        createVersion1Save('09:00', { photoIds: ['front', 'side'] }),
        createVersion1Save('10:00', { photoIds: ['side'] }),
      ),
    ).toMatchObject([{ photoIds: ['side'] }]);
  });

  it('a version 1 save keeps a photo that a newer app added', () => {
    expect(
      listEntries(
        createSave('09:00', { photoIds: ['front'] }),
        createVersion1Save('10:00', { weightKg: 64 }),
      ),
    ).toMatchObject([{ weightKg: 64, photoIds: ['front'] }]);
  });
});

it('gives the same entry in any order, with any duplication', () => {
  const time = fc.constantFrom('09:00', '10:00', '11:00');
  const date = fc.constantFrom(FIRST_YEAR_DATE, NEXT_YEAR_DATE);
  const photoIds = fc.shuffledSubarray([...'abcdefghijkl'], { maxLength: 2 });
  const action = fc.oneof(
    {
      weight: 4,
      arbitrary: fc
        .tuple(time, fc.record({ date, previousDate: date, photoIds, removedPhotoIds: photoIds }))
        .map((args) => createSave(...args)),
    },
    fc.tuple(time, photoIds, date).map((args) => createRemoval(...args)),
  );
  const deliveries = fc
    .array(action, { minLength: 2, maxLength: 6 })
    .chain((actions) =>
      fc.tuple(
        fc.constant(actions),
        fc.shuffledSubarray([...actions, ...actions], { minLength: actions.length * 2 }),
      ),
    );

  fc.assert(
    fc.property(deliveries, ([actions, delivered]) => {
      expect(listEntriesAfter(delivered)).toEqual(listEntriesAfter(actions));
    }),
    { seed: 20270104, numRuns: 50 },
  );
});
