import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { adjustTraining } from '@/test/support/staffActions';

import { sumBy } from '../collections';
import { findEffortOffer } from './effortOffer';
import { getWorkoutLoad } from './workoutChoice';

function createRatedMember(efforts, answers = { minutesPerDay: 30 }) {
  const member = createLocalMember(answers);
  efforts.forEach((effort, index) => {
    const logId = `log-${index}`;
    member.applyAction(
      { type: 'finishWorkout', logId, workoutId: 'five-minute-wake-up', minutes: 5 },
      { time: `0${index + 1}:00` },
    );
    member.applyAction({ type: 'rateEffort', date: getDate(0), logId, effort });
  });
  return member;
}

const findOffer = (member) => findEffortOffer(member.state, getDate(0), catalog);
const listWorkouts = (member, days) =>
  days.flatMap((day) => member.listItems(day, 'workout')).map((item) => catalog.workouts.find(item.refId));
const measureLoad = (member) => sumBy(listWorkouts(member, [1, 2, 3, 4, 5, 6, 7]), getWorkoutLoad);

it.each([
  [[5, 5], 'easier'],
  [[1, 2], 'harder'],
  [[5], undefined],
  [[5, 4, 5], undefined],
  [[2, 2, 3], undefined],
])('answers the ratings %j with the offer %s', (efforts, expected) => {
  expect(findOffer(createRatedMember(efforts))?.direction).toBe(expected);
});

describe('master classes that version 1.0 let her rate', () => {
  function rateTwoMasterClassesEasy(member) {
    for (const logId of ['class-1', 'class-2']) {
      member.applyAction({ type: 'finishWorkout', logId, workoutId: 'master-class-squat', minutes: 4 });
      member.applyAction({ type: 'rateEffort', date: getDate(0), logId, effort: 1 });
    }
  }

  it('cause no offer', () => {
    const member = createRatedMember([]);
    rateTwoMasterClassesEasy(member);
    expect(findOffer(member)).toBeNull();
  });

  it('do not displace the ratings of her workouts', () => {
    const member = createRatedMember([5, 5]);
    rateTwoMasterClassesEasy(member);
    expect(findOffer(member).direction).toBe('easier');
  });
});

it('offers the next level beside a harder week', () => {
  expect(findOffer(createRatedMember([2, 2]))).toMatchObject({
    direction: 'harder',
    canShiftWeek: true,
    nextLevel: 'intermediate',
  });
});

it.each(['pregnant', 'postnatal'])('never offers harder to a %s member', (pregnancyStatus) => {
  expect(findOffer(createRatedMember([1, 1], { pregnancyStatus }))).toBeNull();
});

it.each([
  ['easier', -1],
  ['harder', 1],
])('changes the coming week’s load when she accepts %s', (answer, expectedSign) => {
  const member = createRatedMember([]);
  const loadBefore = measureLoad(member);
  member.applyAction({ type: 'answerEffortOffer', answer });
  expect(Math.sign(measureLoad(member) - loadBefore)).toBe(expectedSign);
});

it('plans an easier week below the workouts that she rated too hard', () => {
  const member = createLocalMember({ minutesPerDay: 15, goals: ['loseWeight'] });
  const rated = catalog.workouts.find('lunch-break-tone');
  member.applyAction({ type: 'answerEffortOffer', answer: 'easier', ratedWorkoutIds: [rated.id] });
  const loads = listWorkouts(member, [1, 2, 3, 4, 5, 6, 7]).map(getWorkoutLoad);
  expect(Math.max(...loads)).toBeLessThan(getWorkoutLoad(rated));
});

it('keeps the whole easier week through a pause', () => {
  const member = createRatedMember([]);
  member.applyAction({ type: 'answerEffortOffer', answer: 'easier' });
  const expected = listWorkouts(member, [0, 2, 4, 7]);
  member.applyAction({ type: 'setPaused', isPaused: true });
  member.applyAction({ type: 'setPaused', isPaused: false }, { day: 14 });
  expect(listWorkouts(member, [14, 16, 18, 21])).toEqual(expected);
});

it('does not ask again about ratings that she has answered', () => {
  const member = createRatedMember([5, 5]);
  member.applyAction({ type: 'answerEffortOffer', answer: 'keep' });
  expect(findOffer(member)).toBeNull();
});

it('leaves a coach’s swap alone', () => {
  const member = createRatedMember([5, 5]);
  const itemId = member.listItems(2, 'workout')[0].id;
  member.applyAction(
    { type: 'swapWorkout', date: getDate(2), itemId, workoutId: 'full-body-foundations' },
    { actor: 'coach' },
  );
  member.applyAction({ type: 'answerEffortOffer', answer: 'easier' });
  expect(listWorkouts(member, [2])[0].id).toBe('full-body-foundations');
});

it('offers no change to a program that her coach assigned', () => {
  const member = createRatedMember([1, 1]);
  member.applyAction(
    { type: 'startProgram', programId: member.summary.enrollment.programId },
    { actor: 'coach', time: '00:30' },
  );
  expect(findOffer(member)).toMatchObject({ direction: 'harder', canShiftWeek: false, nextLevel: null });
});

it.each([
  [[1, 1], { level: 'intermediate' }],
  [[5, 5], { minutesPerDay: 15 }],
])('ignores the ratings %j once her coach has set %j', (efforts, settings) => {
  const member = createRatedMember(efforts);
  adjustTraining(member, settings);
  expect(findOffer(member)).toBeNull();
});

it('ignores the ratings of her pregnancy once she has left that plan', () => {
  const member = createRatedMember([5, 5], { pregnancyStatus: 'pregnant' });
  member.applyAction({ type: 'leavePerinatalPlan' });
  expect(findOffer(member)).toBeNull();
});

it('never offers harder on the gentle plan', () => {
  const member = createRatedMember([1, 1], { pregnancyStatus: 'pregnant' });
  member.applyAction({ type: 'leavePerinatalPlan' }, { time: '00:30' });
  expect(findOffer(member)).toBeNull();
});
