import * as fc from 'fast-check';

import { buildAction, parseZonedTime } from '@/dev/backend/buildAction';
import { applyAction } from '@/domain/actions/applyAction';
import { prepareAction } from '@/domain/actions/prepareAction';
import { ActionRefusedError } from '@/domain/actions/refusal';
import { ACTION_DEFINITIONS } from '@/domain/actions/registry';
import { actionSchema } from '@/domain/actions/schema';
import { getLocalDate, HOUR_MS } from '@/domain/dates';
import { holdOpenedDate } from '@/domain/member/today';

import { ACTION_GENERATORS } from './actionGenerators';
import { catalog } from './catalog';

const HOME_ZONE = 'America/New_York';
/** A Wednesday, so that most histories cross into a new week and a new year. */
const START_INSTANT = parseZonedTime('2026-12-30T09:00', HOME_ZONE);

const COACH_TYPES = ACTION_DEFINITIONS.filter(({ isAllowedForCoach }) => isAllowedForCoach).map(
  ({ type }) => type,
);
const MEMBER_TYPES = Object.keys(ACTION_GENERATORS).filter((type) => type !== 'completeOnboarding');
/** These interact the most, so they are drawn more often. */
const SCHEDULE_TYPES = [
  'updateProfile',
  'setPaused',
  'savePeriod',
  'swapWorkout',
  'moveWorkout',
  'tickWorkout',
  'finishWorkout',
];

const randomIntegersArbitrary = (length) => fc.array(fc.nat(9_999), { minLength: length, maxLength: length });

const stepArbitrary = fc.noBias(
  fc.record({
    author: fc.constantFrom(...Array(4).fill('phone'), ...Array(4).fill('tablet'), 'coach'),
    type: fc.constantFrom(...MEMBER_TYPES, ...Array(3).fill(SCHEDULE_TYPES).flat()),
    choices: randomIntegersArbitrary(5),
    elapsedHours: fc.constantFrom(0, 0, 1, 3, 9, 30),
    clockErrorHours: fc.constantFrom(0, 0, 0, 0, 0, 12, -12, 23),
    zone: fc.constantFrom(...Array(6).fill(HOME_ZONE), 'America/Los_Angeles', 'Pacific/Auckland'),
    syncsFirst: fc.constantFrom(false, false, false, false, false, true),
    /** Decide the alternative delivery order, and which action is delivered again after this one. */
    deliveryChoices: randomIntegersArbitrary(2),
  }),
);

export const stepsArbitrary = fc.noBias(fc.array(stepArbitrary, { maxLength: 70, size: 'max' }));

/** Thrown by `pick` when the device's state offers no target for the action type. */
export class NoOptionError extends Error {}

export function createPicker(choices) {
  let pickCount = 0;
  return (options) => {
    if (options.length === 0) throw new NoOptionError();
    pickCount += 1;
    return options[choices[pickCount % choices.length] % options.length];
  };
}

/** The action of `step`, made from its author's `member` state. Null if her screens would not send it. */
function createDelivery(member, step, actionId, now) {
  const pick = createPicker(step.choices);
  const actor = step.author === 'coach' ? 'coach' : 'member';
  if (actor === 'coach' && !member) return null;
  const memberType = member ? step.type : 'completeOnboarding';
  const type = actor === 'coach' ? pick(COACH_TYPES) : memberType;
  const at = actor === 'coach' ? now : now + step.clockErrorHours * HOUR_MS;
  const envelope = { ...buildAction({ type }, { at, zone: step.zone }), id: actionId };
  const moment = member ? holdOpenedDate(member.summary, envelope) : envelope;
  const { utcOffsetMinutes } = moment;
  try {
    const view = { member, today: getLocalDate(moment), utcOffsetMinutes, actionId, pick };
    const draft = { ...moment, ...ACTION_GENERATORS[type](view) };
    const action = actionSchema.parse(prepareAction(member, draft, { catalog, actor }));
    return { action, actor, authorState: applyAction(member, action, { catalog, actor }) };
  } catch (error) {
    if (error instanceof NoOptionError || error instanceof ActionRefusedError) return null;
    throw error;
  }
}

/** Throws if an action is refused, since every action of a history was accepted by its author's device. */
export function applyDeliveries(deliveries, initialMember = null) {
  return deliveries.reduce(
    (member, { action, actor }) => applyAction(member, action, { catalog, actor }),
    initialMember,
  );
}

/**
 * Plays `steps` on two devices that sync at random and for a coach who acts on the server. Returns one delivery
 * per action, in order of creation. `seenIds` holds the actions whose results its author had seen.
 */
export function simulateHistory(steps) {
  const server = { member: null, seenIds: [] };
  const devices = { phone: { ...server, outbox: [] }, tablet: { ...server, outbox: [] } };
  const history = [];
  let now = START_INSTANT;

  function syncDevice(device) {
    server.member = applyDeliveries(device.outbox, server.member);
    server.seenIds = [...server.seenIds, ...device.outbox.map(({ action }) => action.id)];
    Object.assign(device, server, { outbox: [] });
  }

  for (const [index, step] of steps.entries()) {
    now += step.elapsedHours * HOUR_MS;
    const device = devices[step.author];
    if (device && (step.syncsFirst || !device.member)) syncDevice(device);
    const author = device ?? server;
    const created = createDelivery(author.member, step, `${step.author}-${index}`, now);
    if (!created) continue;

    const { action, actor, authorState } = created;
    const delivery = {
      action,
      actor,
      author: step.author,
      seenIds: author.seenIds,
      choices: step.deliveryChoices,
    };
    history.push(delivery);
    author.member = authorState;
    author.seenIds = [...author.seenIds, action.id];
    device?.outbox.push(delivery);
    // Most onboardings reach the server at once, so that both devices start from one enrollment.
    if (action.type === 'completeOnboarding' && !step.syncsFirst) syncDevice(device);
  }
  return history;
}

/** Another order in which the server could receive `history`: no action precedes one that its author had seen. */
export function reorderDeliveries(history) {
  const reordered = [];
  const deliveredIds = new Set();
  const pending = [...history].reverse().sort((first, second) => first.choices[0] - second.choices[0]);
  while (pending.length > 0) {
    const nextIndex = pending.findIndex(({ seenIds }) => seenIds.every((id) => deliveredIds.has(id)));
    const [next] = pending.splice(nextIndex, 1);
    reordered.push(next);
    deliveredIds.add(next.action.id);
  }
  return reordered;
}

/** Follows about half of `deliveries` with a repeat of that one or of an earlier one. */
export function addDuplicateDeliveries(deliveries) {
  return deliveries.flatMap((delivery, index) => {
    const repeatedIndex = delivery.choices[1] % (2 * (index + 1));
    return repeatedIndex <= index ? [delivery, deliveries[repeatedIndex]] : [delivery];
  });
}
