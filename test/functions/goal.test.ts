import { findPathsContaining } from '@/test/support/accountData';
import { backend } from '@/test/support/backend';
import { connectMembers, createStaffFor } from '@/test/support/community';
import { WEIGHT_GOAL } from '@/test/support/goalActions';
import { createAction, createMember } from '@/test/support/members';

let member;

beforeAll(async () => {
  member = await createMember();
});

it.each([
  ['over 10% below her weight', { targetValue: 62 }],
  ['under a BMI of 18.5', { heightCm: 190 }],
  ['faster than 1% a week', { targetDate: '2027-02-01' }],
])('refuses a weight goal that is %s', async (_name, changes) => {
  const action = createAction({ type: 'saveGoal', goalSettings: { ...WEIGHT_GOAL, ...changes } });
  const { refusals } = await backend.sendActions(member, [action]);

  expect(refusals).toEqual([{ actionId: action.id, reason: 'goalOutOfBounds' }]);
});

it('stores her target and height in no document but a summary', async () => {
  await Promise.all([createStaffFor(member), connectMembers(member, await createMember())]);
  const secrets = { targetValue: 64.3219, heightCm: 163.4127 };
  await member.sendAction({ type: 'saveGoal', goalSettings: { ...WEIGHT_GOAL, ...secrets } });
  const paths = await findPathsContaining(Object.values(secrets).map(String));

  expect(paths).toContain(`members/${member.userId}`);
  expect(paths.filter((path) => !/^members\/[^/]+$/.test(path))).toEqual([]);
});
