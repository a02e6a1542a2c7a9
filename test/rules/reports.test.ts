import { setUpRules } from './support';

const report = { reporterId: 'owner', reportedId: 'otherMember', reason: 'spam', note: '' };

const { listAllowedCallers } = setUpRules({
  'reports/open': report,
  'users/otherMember': { suspendedAt: 1 },
});

it.each([
  ['get a report', (reports) => reports.doc('open').get()],
  ['list the reports by the caller', (reports, caller) => reports.where('reporterId', '==', caller).get()],
  ['list the reports about the caller', (reports, caller) => reports.where('reportedId', '==', caller).get()],
  ['create a report', (reports, caller) => reports.add({ ...report, reporterId: caller })],
  ['update a report', (reports) => reports.doc('open').update({ note: 'Changed' })],
  ['delete a report', (reports) => reports.doc('open').delete()],
])('lets no client %s', async (_name, runOperation) => {
  expect(
    await listAllowedCallers((firestore, caller) => runOperation(firestore.collection('reports'), caller)),
  ).toEqual([]);
});

it('lets no client clear suspendedAt', async () => {
  expect(
    await listAllowedCallers((firestore) => firestore.doc('users/otherMember').update({ suspendedAt: null })),
  ).toEqual([]);
});

it('lets only the suspended member read her suspension', async () => {
  expect(await listAllowedCallers((firestore) => firestore.doc('users/otherMember').get())).toEqual([
    'otherMember',
  ]);
});
