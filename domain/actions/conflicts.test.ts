import { catalog } from '@/test/support/catalog';
import { createLocalDevice, deliverActions } from '@/test/support/localDevice';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { getWorkoutItem } from '@/test/support/planActions';

import { applyAction } from './applyAction';
import { getAllTimePoints } from '../rewards/points';
import { getDay } from '../schedule/dayPlan';
import { countCompletedWorkouts, getEnrollmentState } from '../schedule/enrollment';

const WEDNESDAY = 2;
const THURSDAY = 3;
const CHOSEN_PROGRAM_ID = 'steady-start';
const SWAPPED_WORKOUT_ID = 'five-minute-wake-up';

const listDayOffsets = (first, count) => Array.from({ length: count }, (_, index) => first + index);

function listWorkoutIds(state, day) {
  return getDay(state, getDate(day), catalog)
    .items.filter((item) => item.type === 'workout')
    .map((item) => item.refId);
}

function listUnsafeWorkoutIds(state, days) {
  return days
    .flatMap((day) => listWorkoutIds(state, day))
    .filter((workoutId) => !catalog.workouts.find(workoutId).pregnancySafe);
}

function createTwoDevices({ state } = createLocalMember()) {
  return { state, phone: createLocalDevice('phone', state), tablet: createLocalDevice('tablet', state) };
}

function createSwapPayload(device, day, workoutId = SWAPPED_WORKOUT_ID) {
  return { type: 'swapWorkout', date: getDate(day), itemId: getWorkoutItem(device, day).id, workoutId };
}

describe.each([
  ['on the same date', { day: 0, time: '21:00' }, { day: 0, time: '09:05' }],
  ['on the next date', { day: 1, time: '03:00' }, { day: 0, time: '15:05' }],
])('a profile change after onboarding %s with the clock 12 hours fast', (_name, fastMoment, trueMoment) => {
  function deliverProfileChange() {
    const phone = createLocalDevice('phone');
    phone.completeOnboarding({ leaderboardVisible: true }, fastMoment);
    const changes = { pregnancyStatus: 'pregnant', leaderboardVisible: false };
    phone.dispatchAction({ type: 'updateProfile', changes }, trueMoment);
    return deliverActions(null, phone.outbox);
  }

  it('applies', () => {
    expect(deliverProfileChange().summary.profile).toMatchObject({
      pregnancyStatus: 'pregnant',
      leaderboardVisible: false,
    });
  });

  it('leaves no unsafe workout planned', () => {
    expect(listUnsafeWorkoutIds(deliverProfileChange(), listDayOffsets(0, 16))).toEqual([]);
  });
});

it('applies a coach’s swap over one that she made with the clock 12 hours fast', () => {
  const { phone } = createTwoDevices();
  phone.dispatchAction(createSwapPayload(phone, WEDNESDAY), { time: '21:00' });
  const coach = createLocalDevice('coach', phone.state, 'coach');
  coach.dispatchAction(createSwapPayload(coach, WEDNESDAY, 'full-body-foundations'), { time: '10:00' });
  expect(listWorkoutIds(coach.state, WEDNESDAY)).toEqual(['full-body-foundations']);
});

it('applies a profile change that a fast clock dated tomorrow to today, once the clock is corrected', () => {
  const { phone } = createTwoDevices();
  phone.dispatchAction(createSwapPayload(phone, WEDNESDAY, 'full-body-foundations'));
  const changes = { pregnancyStatus: 'pregnant' };
  phone.dispatchAction({ type: 'updateProfile', changes }, { day: THURSDAY, time: '03:00' });
  phone.dispatchAction({ type: 'openDay' }, { day: WEDNESDAY, time: '15:05' });
  expect(listUnsafeWorkoutIds(phone.state, [WEDNESDAY])).toEqual([]);
});

/** Removes the fields that `prepareAction` adds, which version 1.0 of the app does not send. */
function toVersion1Action({ logicalTime, resolved, ...action }) {
  return action;
}

describe.each([
  ['this version', (action) => action],
  ['version 1.0', toVersion1Action],
])('with actions from %s of the app', (_name, toSentAction) => {
  const deliverOutboxes = (state, devices) =>
    deliverActions(state, devices.flatMap((device) => device.outbox).map(toSentAction));

  it('keeps her program and its 10 workouts when an earlier level change arrives late', () => {
    const { state, phone, tablet } = createTwoDevices();
    tablet.dispatchAction({ type: 'updateProfile', changes: { level: 'advanced' } }, { day: 1 });
    phone.dispatchAction({ type: 'startProgram', programId: CHOSEN_PROGRAM_ID }, { day: 2 });
    const workoutDays = listDayOffsets(2, 28).filter((day) => getWorkoutItem(phone, day));
    workoutDays.slice(0, 10).forEach((day) => phone.tickItem(day, getWorkoutItem(phone, day)));

    const { enrollment } = deliverOutboxes(state, [phone, tablet]).summary;
    expect([enrollment.programId, countCompletedWorkouts(enrollment)]).toEqual([CHOSEN_PROGRAM_ID, 10]);
  });

  it('keeps the points of an offline onboarding when a later onboarding syncs first', () => {
    const { phone, tablet } = createTwoDevices({ state: null });
    phone.completeOnboarding();
    for (const day of [0, 1, 2]) {
      const log = { date: getDate(day), logId: `walk-${day}`, title: 'Walk', minutes: 30, startedAt: null };
      phone.dispatchAction({ type: 'logActivity', ...log }, { day });
    }
    tablet.completeOnboarding({}, { day: 3 });

    expect(getAllTimePoints(deliverOutboxes(null, [tablet, phone]).summary)).toBe(90);
  });

  it('counts the ticks of an eighth habit when another device has adopted an eighth too', () => {
    const createAdoptPayload = (habitId) => ({ type: 'adoptHabit', habitId, customTitle: habitId });
    const member = createLocalMember();
    listDayOffsets(3, 5).forEach((number) => member.applyAction(createAdoptPayload(`habit-${number}`)));
    const { state, phone, tablet } = createTwoDevices(member);
    tablet.dispatchAction(createAdoptPayload('read'));
    phone.dispatchAction(createAdoptPayload('stretch'));
    listDayOffsets(0, 10).forEach((day) => phone.tickItem(day, { type: 'habit', refId: 'stretch' }));

    expect(getAllTimePoints(deliverOutboxes(state, [tablet, phone]).summary)).toBe(20);
  });

  it('leaves a new program active when an earlier pause arrives late', () => {
    const { state, phone, tablet } = createTwoDevices();
    tablet.dispatchAction({ type: 'setPaused', isPaused: true }, { day: 1 });
    phone.dispatchAction({ type: 'startProgram', programId: CHOSEN_PROGRAM_ID }, { day: 3 });

    expect(getEnrollmentState(deliverOutboxes(state, [phone, tablet]).summary, getDate(3))).toBe('active');
  });

  it.each([
    ['move', '08:00'],
    ['move', '10:00'],
    ['swap', '08:00'],
    ['swap', '10:00'],
  ])(
    'applies both a move at 09:00 and a swap when the %s arrives first and the swap is at %s',
    (first, time) => {
      const { state, phone, tablet } = createTwoDevices();
      const itemId = getWorkoutItem(phone, WEDNESDAY).id;
      phone.dispatchAction({
        type: 'moveWorkout',
        date: getDate(WEDNESDAY),
        itemId,
        toDate: getDate(THURSDAY),
      });
      tablet.dispatchAction(createSwapPayload(tablet, WEDNESDAY), { time });

      const merged = deliverOutboxes(state, first === 'move' ? [phone, tablet] : [tablet, phone]);
      expect([WEDNESDAY, THURSDAY].map((day) => listWorkoutIds(merged, day))).toEqual([
        [],
        [SWAPPED_WORKOUT_ID],
      ]);
    },
  );

  it('changes nothing when a batch of pause, resume and swap is sent again', () => {
    const { state, phone } = createTwoDevices(createLocalMember({ minutesPerDay: 45 }));
    phone.dispatchAction({ type: 'setPaused', isPaused: true }, { time: '09:00' });
    phone.dispatchAction({ type: 'setPaused', isPaused: false }, { time: '09:01' });
    phone.dispatchAction(createSwapPayload(phone, 0), { time: '09:02' });

    expect(deliverOutboxes(state, [phone, phone])).toEqual(deliverOutboxes(state, [phone]));
  });

  it('keeps her on a pregnancy program when a device that missed the change starts another', () => {
    const { state, phone, tablet } = createTwoDevices();
    phone.dispatchAction({ type: 'updateProfile', changes: { pregnancyStatus: 'pregnant' } }, { day: 1 });
    tablet.dispatchAction({ type: 'startProgram', programId: CHOSEN_PROGRAM_ID }, { day: 2 });

    expect(deliverOutboxes(state, [phone, tablet]).summary.enrollment.programId).toBe(
      'moving-with-your-bump',
    );
  });
});

it('carries a coach’s swap into a program that she had started offline', () => {
  const { state, phone } = createTwoDevices();
  const coach = createLocalDevice('coach', state, 'coach');
  phone.dispatchAction({ type: 'startProgram', programId: CHOSEN_PROGRAM_ID });
  coach.dispatchAction(createSwapPayload(coach, WEDNESDAY), { day: 1 });

  const merged = applyAction(phone.state, coach.outbox[0], { catalog, actor: 'coach' });
  expect(listWorkoutIds(merged, WEDNESDAY)).toEqual([SWAPPED_WORKOUT_ID]);
});

it('applies a swap dated before the gentle plan when it arrives after that plan has started', () => {
  const { state, phone, tablet } = createTwoDevices();
  tablet.dispatchAction(createSwapPayload(tablet, WEDNESDAY, 'full-body-foundations'));
  phone.dispatchAction({ type: 'updateProfile', changes: { pregnancyStatus: 'pregnant' } }, { day: 4 });
  phone.dispatchAction({ type: 'leavePerinatalPlan' }, { day: 5 });

  const merged = deliverActions(state, [...phone.outbox, ...tablet.outbox]);
  expect(listWorkoutIds(merged, WEDNESDAY)).toEqual(['full-body-foundations']);
});
