import { createLocalMember, getDate } from './localMember';

function createAdoptionPayload(habitId, customTitle, settings) {
  return { type: 'adoptHabit', habitId, customTitle, settings };
}

export const ADOPT_WATER = createAdoptionPayload('water', '8 glasses of water', {
  goal: { kind: 'count', target: 8, unit: 'glasses' },
});
export const ADOPT_WALK = createAdoptionPayload('walk', 'Walk 3 times a week', {
  schedule: { kind: 'weekly', timesPerWeek: 3 },
});
export const ADOPT_NO_WINE = createAdoptionPayload('no-wine', 'No wine on weeknights', {
  goal: { kind: 'avoid' },
  schedule: { kind: 'weekdays', weekdays: ['mon', 'tue', 'wed', 'thu'] },
});

export function createHabitTickPayload(habitId, day, done = true) {
  return { type: 'tickHabit', date: getDate(day), habitId, done };
}

/** `changeCount` changes of the water habit's count by `delta`. */
export function listWaterCountPayloads(day, changeCount, delta = 1) {
  return Array(changeCount).fill({
    type: 'changeHabitCount',
    date: getDate(day),
    habitId: 'water',
    delta,
    target: 8,
  });
}

/** A member whose only habits are those that `adoptionPayloads` adopt on her first day. */
export function createMemberWithHabits(...adoptionPayloads) {
  const member = createLocalMember();
  member.summary.habits.forEach(({ id }) => member.applyAction({ type: 'deleteHabit', habitId: id }));
  adoptionPayloads.forEach((payload) => member.applyAction(payload));
  return member;
}

export function tickHabitOnDays(member, habitId, days) {
  days.forEach((day) => member.applyAction(createHabitTickPayload(habitId, day), { day }));
}

/** The payloads that keep the three habits as planned on `day`. She walks on Monday, Wednesday and Saturday. */
function listPlannedHabitPayloads(day) {
  const weekdayIndex = day % 7;
  return [
    ...listWaterCountPayloads(day, 8),
    ...([0, 2, 5].includes(weekdayIndex) ? [createHabitTickPayload('walk', day)] : []),
    ...(weekdayIndex < 4 ? [createHabitTickPayload('no-wine', day)] : []),
  ];
}

/** A member who has kept the three habits as planned on days 0 to 20. */
export function createMemberWithThreeKeptWeeks() {
  const member = createMemberWithHabits(ADOPT_WATER, ADOPT_WALK, ADOPT_NO_WINE);
  for (let day = 0; day < 21; day += 1) {
    listPlannedHabitPayloads(day).forEach((payload) => member.applyAction(payload, { day }));
  }
  return member;
}
