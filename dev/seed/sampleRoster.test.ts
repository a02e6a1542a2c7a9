import { addDays } from '@/domain/dates';
import { listAlerts } from '@/domain/roster/alerts';
import { catalog } from '@/test/support/catalog';

import { buildSampleAccount, SAMPLE_ACCOUNTS } from './sampleAccounts';
import { listRosterSamples, simulateRosterSample } from './sampleRoster';

const MONDAY = '2027-04-05';

function listAlertReasons(name, today) {
  const sample = listRosterSamples(today).find((candidate) => candidate.name === name);
  const { summary } = simulateRosterSample(sample, { catalog, today, zone: 'UTC' }).member;
  const context = { summary, catalog, today, firstOpenDate: today, specialty: 'trainer', dismissals: {} };
  return listAlerts(context).map(({ reason }) => reason);
}

describe.each([0, 1, 2, 3, 4, 5, 6].map((days) => addDays(MONDAY, days)))('seeded on %s', (today) => {
  it.each([
    ['Aisha Rahman', ['newMember']],
    ['Hannah Weiss', ['inactive']],
    ['Jade Thompson', ['missedWorkouts']],
    ['Zoë Laurent', ['highEffort']],
    ['Grace Adeyemi', ['milestone']],
    ['Lucía Romero', []],
    ['Amara Diallo', []],
  ])('%s has the alerts %j', (name, reasons) => {
    expect(listAlertReasons(name, today)).toEqual(reasons);
  });
});

it('gives every sample account its own email', () => {
  const rosterAccounts = listRosterSamples(MONDAY).map(({ name }) => buildSampleAccount(name));
  const emails = [...Object.values(SAMPLE_ACCOUNTS), ...rosterAccounts].map(({ email }) => email);
  expect(new Set(emails).size).toBe(emails.length);
});
