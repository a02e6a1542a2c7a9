import { catalog } from '@/test/support/catalog';
import { createPostnatalMember, createPregnantMember } from '@/test/support/stagePlans';

import { findNextProgram } from '../schedule/programOverview';

const START_ORDINARY_PROGRAM = { type: 'startProgram', programId: 'steady-start' };

/** Her last stage starts on day 28. */
const createCheckedMember = () => createPostnatalMember(56, { hasHadPostnatalCheck: true });

it('follows a pregnancy program with a postnatal program', () => {
  expect(findNextProgram(createPregnantMember(30).summary, catalog).pregnancyStatus).toBe('postnatal');
});

it('offers an ordinary program after a recovery that reaches its last stage', () => {
  expect(findNextProgram(createCheckedMember().summary, catalog).pregnancyStatus).toBe('none');
});

it('offers another postnatal program if she has not had her check', () => {
  expect(findNextProgram(createPostnatalMember(56).summary, catalog).pregnancyStatus).toBe('postnatal');
});

it('ends her postnatal status when she starts an ordinary program in the last stage', () => {
  const member = createCheckedMember();
  member.applyAction(START_ORDINARY_PROGRAM, { day: 28 });
  expect(member.summary).toMatchObject({
    enrollment: { programId: 'steady-start' },
    profile: { pregnancyStatus: 'none', birthDate: null },
  });
});

it('refuses an ordinary program before the last stage', () => {
  expect(createCheckedMember().tryAction(START_ORDINARY_PROGRAM, { day: 27 })).toBe('unsuitableProgram');
});

it('does not let her coach end her status', () => {
  expect(createCheckedMember().tryAction(START_ORDINARY_PROGRAM, { day: 28, actor: 'coach' })).toBe(
    'unsuitableProgram',
  );
});
