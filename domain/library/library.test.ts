import { createSearch } from './search';
import { filterWorkouts } from './workoutFilters';

describe('search', () => {
  const entries = [
    { title: 'Crème brûlée with berry compote' },
    { title: 'Child’s pose wind-down' },
    { title: 'Tomato soup' },
  ];
  const search = createSearch((entry) => [entry.title]);

  it.each([
    ['  BRULEE  creme ', 0],
    ['berries', 0],
    ["child's wind down", 1],
    ['tomatoes,', 2],
    ['ＳＯＵＰ', 2],
  ])('finds only the expected entry for %j', (query, expectedIndex) => {
    expect(search(entries, query)).toEqual([entries[expectedIndex]]);
  });

  it('treats pattern characters as text', () => {
    expect(search(entries, '[a-z]+')).toEqual([]);
  });
});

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
