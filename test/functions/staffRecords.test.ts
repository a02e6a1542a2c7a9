import { MAX_STAFF_BIO_LENGTH, MAX_STAFF_NOTE_LENGTH } from '@/domain/limits';
import { findPathsContaining } from '@/test/support/accountData';
import { backend } from '@/test/support/backend';
import { createStaff, createStaffFor, readDocument } from '@/test/support/community';
import { runSweep } from '@/test/support/functions';
import { createMember, toInstant } from '@/test/support/members';

const PROFILE = { bio: 'Test bio', replyTime: 'fewHours' };

let member, coach;

const getNotePath = (id) => `members/${member.userId}/staffNotes/${id}`;
const saveNote = (caller, id, body = 'First') =>
  backend.callFunction(caller, 'saveStaffNote', { memberId: member.userId, id, body });
const deleteNote = (caller, id) =>
  backend.callFunction(caller, 'deleteStaffNote', { memberId: member.userId, id });
const saveProfile = (caller, profile = PROFILE) => backend.callFunction(caller, 'saveStaffProfile', profile);
const exportDocuments = async (caller) => (await backend.callFunction(caller, 'exportData', {})).documents;

async function createMemberWithCoach() {
  member = await createMember();
  coach = await createStaffFor(member);
}

describe('a staff note', () => {
  let nutritionist, unrelatedCoach;

  beforeAll(async () => {
    await createMemberWithCoach();
    nutritionist = await createStaffFor(member, 'nutritionist');
    unrelatedCoach = await createStaff();
    await saveNote(coach, 'existing');
  });

  it('records its author', async () => {
    expect((await readDocument(getNotePath('existing'))).author).toEqual({
      id: coach.userId,
      displayName: coach.name,
      specialty: 'trainer',
    });
  });

  it('is unchanged by a retry', async () => {
    const storedNote = await readDocument(getNotePath('existing'));
    await saveNote(coach, 'existing');
    expect(await readDocument(getNotePath('existing'))).toEqual(storedNote);
  });

  it('can be edited by its author', async () => {
    await saveNote(nutritionist, 'edited');
    await saveNote(nutritionist, 'edited', 'Second');
    expect(await readDocument(getNotePath('edited'))).toMatchObject({
      body: 'Second',
      editedAt: expect.any(Number),
    });
  });

  it('can be deleted by its author, idempotently', async () => {
    await saveNote(coach, 'deleted');
    await deleteNote(coach, 'deleted');
    await deleteNote(coach, 'deleted');
    expect(await readDocument(getNotePath('deleted'))).toBeUndefined();
  });

  it.each([
    ['edited', saveNote],
    ['deleted', deleteNote],
  ])('cannot be %s by her other staff', async (_name, changeNote) => {
    await expect(changeNote(nutritionist, 'existing')).rejects.toThrow('notYourNote');
  });

  it.each([
    ['the member', () => member],
    ['an unrelated coach', () => unrelatedCoach],
  ])('cannot be created by %s', async (_name, getCaller) => {
    await expect(saveNote(getCaller(), 'refused')).rejects.toThrow('notYourMember');
  });

  it.each([
    ['staffNoteRequired', ' \n'],
    ['staffNoteLength', 'a'.repeat(MAX_STAFF_NOTE_LENGTH + 1)],
  ])('fails validation with %s', async (messageKey, body) => {
    await expect(saveNote(coach, 'invalid', body)).rejects.toThrow(messageKey);
  });

  it('is in the member’s export', async () => {
    expect((await exportDocuments(member))[getNotePath('existing')].body).toBe('First');
  });
});

describe('a staff profile', () => {
  beforeAll(createMemberWithCoach);

  it('is in its author’s export', async () => {
    await saveProfile(coach);
    expect((await exportDocuments(coach))[`staffProfiles/${coach.userId}`]).toEqual(PROFILE);
  });

  it('cannot be saved by a member', async () => {
    await expect(saveProfile(member)).rejects.toMatchObject({ status: 'PERMISSION_DENIED' });
  });

  it('fails validation with a bio over MAX_STAFF_BIO_LENGTH', async () => {
    const bio = 'a'.repeat(MAX_STAFF_BIO_LENGTH + 1);
    await expect(saveProfile(coach, { ...PROFILE, bio })).rejects.toThrow('bioLength');
  });
});

describe('a former coach', () => {
  beforeEach(async () => {
    await createMemberWithCoach();
    await saveNote(coach, 'existing');
    await saveProfile(coach);
    const action = {
      id: 'edit',
      type: 'adjustTraining',
      settings: { minutesPerDay: 30 },
      keepsProgram: true,
    };
    await backend.callFunction(coach, 'adjustPlan', { memberId: member.userId, action });
    await createStaffFor(member);
  });

  it('cannot edit her own note', async () => {
    await expect(saveNote(coach, 'existing', 'Second')).rejects.toThrow('notYourMember');
  });

  it('leaves no note, profile or staff edit after her purge', async () => {
    await backend.firestore.doc(`users/${coach.userId}`).update({ role: 'member', staff: null });
    await backend.callFunction(coach, 'deleteAccount', {});
    await backend.resetServerClock(coach.userId);
    await runSweep('purgeDeletedAccounts', toInstant('2027-01-07T12:00'));
    expect(await findPathsContaining([coach.userId])).toEqual([]);
  });
});
