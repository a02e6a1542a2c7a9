import sample from '@/test/storedData/version1.json';
import { catalog } from '@/test/support/catalog';

import { migrateDocument } from './migrate';
import { decodeMember, decodeSummary } from '../member/storedFormat';
import { replanWith } from '../schedule/dayPlan';
import { getLatestOpenedDate } from '../schedule/horizon';

const SUMMARY_PATH = `members/${sample.userIds.member}`;

const member = decodeMember(
  decodeSummary(migrateDocument('members', sample.firestore[SUMMARY_PATH])),
  Object.entries(sample.firestore)
    .filter(([path]) => path.startsWith(`${SUMMARY_PATH}/days/`))
    .map(([, day]) => migrateDocument('days', day)),
  [],
);

function replanMember() {
  const { summary } = member;
  return replanWith(
    member,
    {},
    { catalog, stamp: summary.planEvents.at(-1).stamp, today: getLatestOpenedDate(summary) },
  );
}

function listChosenItems({ days }) {
  return Object.values(days).flatMap(({ date, items }) =>
    items.filter(({ plannedBy }) => plannedBy !== 'program').map((item) => ({ date, ...item })),
  );
}

it('keeps the workouts and meals chosen in version 1 through a replan', () => {
  expect(listChosenItems(member)).not.toEqual([]);
  expect(listChosenItems(replanMember())).toEqual(listChosenItems(member));
});

it('derives the overrides that version 1 stored', () => {
  expect(member.summary.enrollment.overrides).not.toEqual([]);
  expect(new Set(replanMember().summary.enrollment.overrides)).toEqual(
    new Set(member.summary.enrollment.overrides),
  );
});
