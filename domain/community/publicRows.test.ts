import { parseZonedTime } from '@/dev/backend/buildAction';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { findPeerProgramId, getBoardPath, getPublicRows, hasTrainedToday } from './publicRows';

const updateProfile = (member, changes) => member.applyAction({ type: 'updateProfile', changes });

describe('her peer list', () => {
  it('is that of the program that she would have had, if she joins pregnant', () => {
    expect(findPeerProgramId(createLocalMember({ pregnancyStatus: 'pregnant' }).summary)).toBe(
      createLocalMember().summary.enrollment.programId,
    );
  });

  it('stays that of the program that she was on through every change of status', () => {
    const member = createLocalMember();
    member.applyAction({ type: 'startProgram', programId: 'clear-head' });
    for (const pregnancyStatus of ['pregnant', 'postnatal', 'none']) {
      updateProfile(member, { pregnancyStatus });
      expect(findPeerProgramId(member.summary)).toBe('clear-head');
    }
  });

  it('is that of her pregnancy program once she chooses so', () => {
    const member = createLocalMember({ pregnancyStatus: 'pregnant' });
    updateProfile(member, { isVisibleToPregnancyPeers: true });
    expect(findPeerProgramId(member.summary)).toBe(member.summary.enrollment.programId);
  });

  it('is the ordinary one again when her status changes after that choice', () => {
    const member = createLocalMember({ pregnancyStatus: 'pregnant' });
    updateProfile(member, { isVisibleToPregnancyPeers: true });
    updateProfile(member, { pregnancyStatus: 'postnatal' });
    expect(findPeerProgramId(member.summary)).toBe(createLocalMember().summary.enrollment.programId);
  });
});

it.each(['America/Los_Angeles', 'Asia/Tokyo'])(
  'counts a peer in %s as trained until her own midnight',
  (zone) => {
    const member = createLocalMember();
    const moment = { day: 1, time: '18:00', zone };
    member.applyAction({ type: 'openDay' }, moment);
    member.applyAction(
      { type: 'finishWorkout', logId: 'log', workoutId: 'five-minute-wake-up', minutes: 5 },
      moment,
    );
    const row = getPublicRows(member.summary)[getBoardPath(member.summary.enrollment.programId)];
    const midnight = parseZonedTime(`${getDate(2)}T00:00`, zone);
    expect([hasTrainedToday(row, midnight - 1), hasTrainedToday(row, midnight)]).toEqual([true, false]);
  },
);
