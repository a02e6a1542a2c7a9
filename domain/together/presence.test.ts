import { getPartnerStatus, getShownStatus, hasSessionOverlap } from './presence';
import { HOUR_MS, SECOND_MS } from '../dates';

/** The viewer's device clock is an hour ahead of the server's. */
function getStatus(status, { ageAtOwnWrite = 0, secondsSinceSnapshot = 0 }) {
  const presences = [
    { id: 'partner', status, updatedAt: 0 },
    { id: 'viewer', status: 'training', updatedAt: ageAtOwnWrite * SECOND_MS },
  ];
  const deviceNow = HOUR_MS + secondsSinceSnapshot * SECOND_MS;
  return getPartnerStatus({ presences, receivedAt: HOUR_MS }, 'partner', deviceNow);
}

it('is notStarted without a presence document', () => {
  expect(getPartnerStatus({ presences: [], receivedAt: 0 }, 'partner', 0)).toBe('notStarted');
});

it('tolerates one lost heartbeat and a wrong device clock', () => {
  expect(getStatus('training', { ageAtOwnWrite: 65 })).toBe('training');
});

it('is stale after two lost heartbeats', () => {
  expect(getStatus('training', { ageAtOwnWrite: 90 })).toBe('stale');
});

it('becomes stale without a further snapshot', () => {
  expect(getStatus('paused', { secondsSinceSnapshot: 90 })).toBe('stale');
});

it.each(['finished', 'left'])('never treats %s as stale', (status) => {
  expect(getStatus(status, { ageAtOwnWrite: 3_600 })).toBe(status);
});

it.each([
  ['training', 'offline'],
  ['finished', 'finished'],
])('while the viewer is offline, shows %s as %s', (lastStatus, shownStatus) => {
  expect(getShownStatus(lastStatus, false)).toBe(shownStatus);
});

it.each([
  [true, 'a recent heartbeat', { status: 'paused', updatedAt: -65 * SECOND_MS }],
  [false, 'a stale heartbeat', { status: 'training', updatedAt: -90 * SECOND_MS }],
  [false, 'an earlier finish', { status: 'finished', updatedAt: -SECOND_MS }],
  [true, 'a recorded overlap', { status: 'left', hasOverlapped: true, updatedAt: -HOUR_MS }],
])('hasSessionOverlap is %s for a partner with %s', (expected, _description, partner) => {
  expect(hasSessionOverlap([partner, { status: 'training', updatedAt: 0 }])).toBe(expected);
});
