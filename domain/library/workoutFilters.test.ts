import { catalog } from '@/test/support/catalog';

import { filterWorkouts } from './workoutFilters';

describe('workout filters', () => {
  const base = {
    style: 'yoga',
    level: 'beginner',
    minutes: 10,
    bodyAreas: ['back'],
    equipment: [],
    places: ['home'],
  };
  const workouts = [
    { ...base, id: 'yoga' },
    { ...base, id: 'barre', style: 'barre', minutes: 11, places: ['home', 'travel'] },
    {
      ...base,
      id: 'strength',
      style: 'strength',
      level: 'advanced',
      minutes: 31,
      bodyAreas: ['legs'],
      equipment: ['dumbbells'],
    },
  ];

  it.each([
    [
      ['style.yoga', 'style.barre'],
      ['yoga', 'barre'],
    ],
    [['style.yoga', 'style.barre', 'duration.upTo10'], ['yoga']],
    [['equipment.none', 'place.travel'], ['barre']],
    [['level.advanced', 'bodyArea.legs', 'duration.over30'], ['strength']],
  ])('%j keep %j', (filters, expectedIds) => {
    expect(filterWorkouts(workouts, filters).map((workout) => workout.id)).toEqual(expectedIds);
  });
});

describe('place filters', () => {
  const workouts = ['morning-mat', 'leg-day', 'gym-first-session'].map((id) => catalog.workouts.find(id));

  it.each([
    ['place.home', ['morning-mat', 'leg-day']],
    ['place.gym', ['gym-first-session', 'leg-day']],
  ])('%s lists %j', (filter, expectedIds) => {
    expect(filterWorkouts(workouts, [filter]).map(({ id }) => id)).toEqual(expectedIds);
  });
});
