import { deriveSuitability } from './suitability';

const shortBeginnerWorkout = { style: 'toning', level: 'beginner', minutes: 10 };

describe('deriveSuitability', () => {
  it('puts no restriction on a short beginner workout of low-load moves', () => {
    expect(deriveSuitability(shortBeginnerWorkout, ['march', 'wall-push-up'])).toEqual({
      equipment: [],
      needsChair: false,
      places: ['home', 'gym', 'travel'],
      pregnancySafe: true,
      isGentle: true,
    });
  });

  it('lists each item of equipment once', () => {
    const { equipment } = deriveSuitability(shortBeginnerWorkout, [
      'biceps-curl',
      'band-side-step',
      'thruster',
    ]);
    expect(equipment).toEqual(['dumbbells', 'resistanceBand']);
  });

  it('needs a chair if any move does', () => {
    expect(deriveSuitability(shortBeginnerWorkout, ['march', 'chair-dip']).needsChair).toBe(true);
  });

  it('allows travel with a resistance band', () => {
    expect(deriveSuitability(shortBeginnerWorkout, ['band-pull-apart']).places).toContain('travel');
  });

  it.each(['biceps-curl', 'kettlebell-swing', 'skater'])('excludes travel with %s', (moveId) => {
    expect(deriveSuitability(shortBeginnerWorkout, ['march', moveId]).places).toEqual(['home', 'gym']);
  });

  it.each(['glute-bridge', 'cobra', 'jumping-jack', 'forearm-plank', 'hook', 'tree'])(
    'is not pregnancySafe with %s',
    (moveId) => {
      expect(deriveSuitability(shortBeginnerWorkout, ['march', moveId]).pregnancySafe).toBe(false);
    },
  );

  it.each(['kickboxing', 'hiit', 'tabata'])('is never pregnancySafe in the %s style', (style) => {
    expect(deriveSuitability({ ...shortBeginnerWorkout, style }, ['march']).pregnancySafe).toBe(false);
  });

  it.each(['squat', 'heel-slide', 'biceps-curl'])('is not gentle with %s', (moveId) => {
    expect(deriveSuitability(shortBeginnerWorkout, ['march', moveId]).isGentle).toBe(false);
  });

  it.each([{ level: 'intermediate' }, { minutes: 21 }])('is not gentle with %j', (overrides) => {
    expect(deriveSuitability({ ...shortBeginnerWorkout, ...overrides }, ['march']).isGentle).toBe(false);
  });
});
