import { catalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';
import { getWorkout } from '@/test/support/planActions';

import { isFirstGymVisit } from './firstGymVisit';
import { previewReplacement } from './reassignment';

describe('program assignment', () => {
  it.each([
    [{ places: ['gym'] }, 'gym-foundations'],
    [{ places: ['home', 'gym'], level: 'intermediate' }, 'barbell-strength'],
    [{ places: ['gym'], level: 'advanced' }, 'heavy-lifting'],
    [{ places: ['home'] }, 'first-strength'],
    [{ places: ['gym'], minutesPerDay: 15 }, 'first-strength'],
  ])('maps %j to %s', (answers, expectedId) => {
    expect(createLocalMember(answers).summary.enrollment.programId).toBe(expectedId);
  });

  it.each([
    [['home'], ['home', 'gym'], 'gym-foundations'],
    [['gym'], ['home'], 'first-strength'],
  ])('offers, when places change from %j to %j, the program %s', (places, newPlaces, id) => {
    const { summary } = createLocalMember({ places });
    expect(previewReplacement(summary, { places: newPlaces }, catalog)).toMatchObject({
      program: { id },
      isOptional: true,
    });
  });
});

it('plans a gym workout on a strength day of another goal, with an empty equipment list', () => {
  const member = createLocalMember({
    goals: ['loseWeight'],
    places: ['gym'],
    equipment: [],
    minutesPerDay: 45,
  });
  expect(getWorkout(member, 0).places).toEqual(['gym']);
});

describe('isFirstGymVisit', () => {
  const isFirstVisitOn = (member, day) =>
    isFirstGymVisit(member.summary, member.listItems(day, 'workout'), catalog);

  it('is true until she completes a gym workout', () => {
    const member = createLocalMember({ places: ['gym'] });
    const before = isFirstVisitOn(member, 2);
    member.tickItem(0, 'workout');
    expect([before, isFirstVisitOn(member, 2)]).toEqual([true, false]);
  });

  it('is false for a home workout', () => {
    expect(isFirstVisitOn(createLocalMember(), 0)).toBe(false);
  });
});
