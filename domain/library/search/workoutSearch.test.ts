import { terms } from '@/locales/en/terms';
import { catalog } from '@/test/support/catalog';

import { createWorkoutSearch } from './workoutSearch';
import { listExercises } from '../../catalog/catalog';

const workouts = catalog.workouts.list();
const search = createWorkoutSearch(catalog, terms);

const listTitles = (entries) => entries.map(({ title }) => title).sort();
const findTitles = (query) => listTitles(search.findEntries(query));
const listMoves = ({ id }) => listExercises(catalog, id).map(({ moveId }) => catalog.moves.find(moveId));
const hasMove = (pattern) => (workout) => listMoves(workout).some(({ name }) => pattern.test(name));

function expectExactMatches(query, isExpected) {
  const expectedTitles = listTitles(workouts.filter(isExpected));
  expect(expectedTitles).not.toEqual([]);
  expect(findTitles(query)).toEqual(expectedTitles);
}

describe('workout search', () => {
  it.each([
    ['5 min', 5, 5],
    ['10min', 10, 10],
    ['10 minute workout', 10, 10],
    ['ten-minute', 10, 10],
    ['20', 20, 20],
    ['half an hour', 30, 30],
    ['1 hr', 60, 60],
    ['10-15 mins', 10, 15],
    ['under 20 minutes', 0, 20],
    ['15 mins or less', 0, 15],
    ['at least 30 minutes', 30, 90],
    ['over 30 minutes', 31, 90],
  ])('parses %j as %i to %i minutes', (query, min, max) => {
    expectExactMatches(query, ({ minutes }) => minutes >= min && minutes <= max);
  });

  it.each([
    ['fullbody', ({ bodyAreas }) => bodyAreas.includes('fullBody')],
    ['abs workout', ({ bodyAreas, isMasterClass }) => bodyAreas.includes('abs') && !isMasterClass],
    ['tummy', ({ bodyAreas }) => bodyAreas.includes('abs')],
    ['booty', ({ bodyAreas }) => bodyAreas.includes('glutes')],
    ['postpartum', ({ style }) => style === 'postnatal'],
    ['advanced legs', ({ level, bodyAreas }) => level === 'advanced' && bodyAreas.includes('legs')],
    ['resistance bands', ({ equipment }) => equipment.includes('resistanceBand')],
    ['master class', ({ isMasterClass }) => isMasterClass],
    [
      'yoga for beginners',
      ({ title, style, level }) => level === 'beginner' && (style === 'yoga' || title === 'Prenatal flow'),
    ],
    [
      'legs bums tums',
      ({ bodyAreas }) => bodyAreas.filter((area) => ['legs', 'glutes', 'abs'].includes(area)).length > 1,
    ],
  ])('matches %j by label', expectExactMatches);

  it('does not match the name of a body area to the moves that have it', () => {
    expectExactMatches('arms', ({ bodyAreas }) => bodyAreas.includes('arms'));
  });

  it.each([
    ['squat', hasMove(/squat/i)],
    ['push-up', hasMove(/push-up/i)],
    ['press ups', hasMove(/push-up/i)],
    ['side plank', hasMove(/side plank/i)],
  ])('matches %j by move name', expectExactMatches);

  it.each([
    ['no equipment', ({ equipment }) => equipment.length === 0],
    [
      'without weights arms',
      ({ equipment, bodyAreas }) => equipment.length === 0 && bodyAreas.includes('arms'),
    ],
    ['no jumping', (workout) => listMoves(workout).every(({ safetyTags }) => !safetyTags.includes('jump'))],
    ['no burpees', (workout) => !hasMove(/burpee/i)(workout)],
  ])('excludes what %j negates', expectExactMatches);

  describe.each(['pregnant', 'prenatal'])('%j', (query) => {
    it('ranks all pregnancy workouts first', () => {
      const pregnancyWorkouts = workouts.filter(({ style }) => style === 'pregnancy');

      const topResults = search.findEntries(query).slice(0, pregnancyWorkouts.length);

      expect(listTitles(topResults)).toEqual(listTitles(pregnancyWorkouts));
    });

    it('matches the pregnancy-safe workouts that are not postnatal', () => {
      expectExactMatches(query, ({ pregnancySafe, style }) => pregnancySafe && style !== 'postnatal');
    });
  });

  it.each([
    ['stretchi', 'stretching'],
    ['abs work', 'abs workout'],
    ['yoga wit', 'yoga'],
    ['yoag', 'yoga'],
    ['dumbell', 'dumbbell'],
    ['burpies', 'burpee'],
    ['pushups', 'push-up'],
    ['kettle bell', 'kettlebell'],
    ['post-natal', 'postnatal'],
  ])('resolves %j to %j', (query, cleanQuery) => {
    expect(findTitles(cleanQuery)).not.toEqual([]);
    expect(findTitles(query)).toEqual(findTitles(cleanQuery));
  });

  it('ranks the master class of a move first', () => {
    expect(search.findEntries('squats')[0].title).toBe('How to squat');
  });
});
