import {
  canStartInvitation,
  isSessionForInvitation,
  listAllowedAnswers,
  selectInvitationPerPartner,
  splitByUrgency,
} from './invitations';
import { getInvitationStatus } from './invitationStatus';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../dates';

const pending = { fromId: 'sender', toId: 'recipient', workoutId: 'circuit', startsAt: 0, state: 'pending' };
const accepted = { ...pending, state: 'accepted' };
const session = { workoutId: 'circuit', startedAt: 0 };

it.each([
  ['pending', 'sender', ['cancelled']],
  ['pending', 'recipient', ['accepted', 'declined']],
  ['accepted', 'recipient', ['cancelled']],
  ['declined', 'recipient', []],
  ['cancelled', 'recipient', []],
])('in state %s, allows the %s the answers %j', (state, userId, answers) => {
  expect(listAllowedAnswers({ ...pending, state }, userId, 0)).toEqual(answers);
});

it.each([
  [-31, false],
  [-30, true],
  [119, true],
  [120, false],
])('at %i minutes from startsAt, canStartInvitation is %s', (minutes, expected) => {
  expect(canStartInvitation(accepted, 'recipient', minutes * MINUTE_MS)).toBe(expected);
});

describe('isSessionForInvitation', () => {
  it('excludes a recipient who has not accepted', () => {
    expect(isSessionForInvitation(session, pending, 'recipient', 0)).toBe(false);
  });

  it('excludes another workout', () => {
    expect(isSessionForInvitation({ ...session, workoutId: 'yoga' }, accepted, 'sender', 0)).toBe(false);
  });

  it('includes a variant with extra rounds', () => {
    expect(isSessionForInvitation({ ...session, workoutId: 'circuit_plus1' }, accepted, 'sender', 0)).toBe(
      true,
    );
  });

  it('includes a session that outlasts the invitation', () => {
    expect(isSessionForInvitation(session, accepted, 'sender', 3 * HOUR_MS)).toBe(true);
  });

  it('includes a session that began hours earlier and is resumed', () => {
    expect(isSessionForInvitation({ ...session, startedAt: -5 * HOUR_MS }, accepted, 'sender', 0)).toBe(true);
  });
});

describe('selectInvitationPerPartner', () => {
  const laterPending = { ...pending, startsAt: HOUR_MS };

  it('prefers an accepted invitation to a later pending one', () => {
    expect(selectInvitationPerPartner([accepted, laterPending], 'sender')).toEqual([accepted]);
  });

  it('prefers the later of two pending invitations', () => {
    expect(selectInvitationPerPartner([pending, laterPending], 'sender')).toEqual([laterPending]);
  });

  it('keeps the invitations of different partners', () => {
    const invitations = [accepted, { ...pending, toId: 'third' }];
    expect(selectInvitationPerPartner(invitations, 'sender')).toEqual(invitations);
  });
});

it('ranks an invitation that she can start above one that she must answer', () => {
  const tomorrows = { ...pending, startsAt: DAY_MS };
  expect(splitByUrgency([tomorrows, accepted], 'recipient', 0)).toEqual({
    urgent: accepted,
    others: [tomorrows],
  });
});

it.each([
  ['finished', 'finished', 'finished'],
  ['finished', 'left', 'finished'],
  ['notStarted', 'notStarted', 'expired'],
])(
  'a day later, with her %s and her partner %s without an overlap, has the status %s',
  (ownStatus, partnerStatus, status) => {
    expect(getInvitationStatus(accepted, { userId: 'sender', ownStatus, partnerStatus }, DAY_MS)).toBe(
      status,
    );
  },
);

it.each(['finished', 'left', 'stale'])(
  'after an overlap, with her partner %s, has the status together',
  (partnerStatus) => {
    const viewer = { userId: 'sender', ownStatus: 'finished', partnerStatus, hasOverlapped: true };
    expect(getInvitationStatus(accepted, viewer, DAY_MS)).toBe('together');
  },
);
