import { logWeight } from '@/test/support/goalActions';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { listReadings } from './readings';

let member;

const listWeights = (progress, fromDay) =>
  listReadings(progress, 'weightKg', getDate(fromDay)).map(({ value }) => value);

beforeEach(() => {
  member = createLocalMember();
  logWeight(member, 0, 70, 'z');
});

it('keeps the entry of a date that was saved last', () => {
  logWeight(member, 0, 69, 'a');

  expect(listWeights(member.state.progress, 0)).toEqual([69]);
});

it('omits entries before fromDate', () => {
  logWeight(member, 1, 69);

  expect(listWeights(member.state.progress, 1)).toEqual([69]);
});

it('reads no year before that of fromDate', () => {
  const readVersions = jest.fn(() => []);
  listWeights(
    {
      ...member.state.progress,
      2026: {
        get versions() {
          return readVersions();
        },
      },
    },
    0,
  );

  expect(readVersions).not.toHaveBeenCalled();
});
