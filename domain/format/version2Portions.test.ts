import { buildAction } from '@/dev/backend/buildAction';
import sample from '@/test/storedData/version1.json';
import { catalog } from '@/test/support/catalog';
import { decodeSampleMember } from '@/test/support/storedSamples';

import { addMissingPortions, MAX_VERSION_1_SERVINGS } from './version2Portions';
import { applyAction } from '../actions/applyAction';
import { createTickAction } from '../actions/payloads';
import { actionSchema } from '../actions/schema';
import { listMealItems } from '../meals/items';

/** She ate only this day's breakfast. */
const DATE = '2027-01-05';
const MOMENT = { at: Date.parse(`${DATE}T20:00Z`), zone: 'America/New_York' };

const member = addMissingPortions(decodeSampleMember(sample), catalog);
const [breakfast] = listMealItems(member.days[DATE]);

it('gives a version 1 day the servings that release 1.0 displayed', () => {
  expect(listMealItems(member.days[DATE]).map(({ servings }) => servings)).toEqual([1.5, 1.5, 1, 1]);
});

it('keeps the portion of an eaten version 1 meal through a replan', () => {
  const action = buildAction({ type: 'openDay' }, MOMENT);
  const replanned = applyAction(member, action, { catalog, actor: 'member' });
  expect(listMealItems(replanned.days[DATE])).toContainEqual(breakfast);
});

it('leaves a day that already has its portions unchanged', () => {
  expect(addMissingPortions(member, catalog).days[DATE]).toBe(member.days[DATE]);
});

it('accepts a tick of the largest version 1 portion', () => {
  const resolved = { servings: MAX_VERSION_1_SERVINGS, leftoverOf: null };
  const action = buildAction({ ...createTickAction(DATE, breakfast, true), resolved }, MOMENT);
  expect(actionSchema.safeParse(action).success).toBe(true);
});
