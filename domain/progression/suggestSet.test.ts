import { getDate } from '@/test/support/localMember';
import { createLiftingMember } from '@/test/support/singleMoveWorkouts';

/** Its range is 6 to 10. */
const SQUAT = 'barbell-back-squat';
/** The range of each of these is 8 to 12. */
const ROW = 'bent-over-row';
const PULLDOWN = 'lat-pulldown';
const ASSISTED_PULL_UP = 'assisted-pull-up';

describe('a first session', () => {
  it.each([
    { units: 'metric', moveId: SQUAT, weight: 20 },
    { units: 'imperial', moveId: SQUAT, weight: 45 },
    { units: 'metric', moveId: ROW, weight: 4 },
    { units: 'imperial', moveId: ROW, weight: 10 },
  ])('of $moveId starts at $weight in $units units', ({ units, moveId, weight }) => {
    const member = createLiftingMember({ units });

    expect(member.getSuggestion(moveId, { day: 0 })).toMatchObject({ weight, reason: 'firstSession' });
  });

  it('ignores a session dated after it', () => {
    const member = createLiftingMember();
    member.logSets(SQUAT, [10, 10, 10], { weight: 40, day: 3 });

    expect(member.getSuggestion(SQUAT, { day: 2 }).reason).toBe('firstSession');
  });
});

describe('every set at the top of the range', () => {
  it.each([
    { units: 'metric', moveId: ROW, max: 12, weight: 6, next: 7, min: 8 },
    { units: 'metric', moveId: ROW, max: 12, weight: 10, next: 12, min: 8 },
    { units: 'metric', moveId: ROW, max: 12, weight: 7.5, next: 9, min: 8 },
    { units: 'metric', moveId: SQUAT, max: 10, weight: 40, next: 42.5, min: 6 },
    { units: 'metric', moveId: PULLDOWN, max: 12, weight: 25, next: 27.5, min: 8 },
    { units: 'metric', moveId: ASSISTED_PULL_UP, max: 10, weight: 30, next: 27.5, min: 6 },
    { units: 'imperial', moveId: ROW, max: 12, weight: 10, next: 12.5, min: 8 },
    { units: 'imperial', moveId: ROW, max: 12, weight: 25, next: 30, min: 8 },
    { units: 'imperial', moveId: ROW, max: 12, weight: 12, next: 15, min: 8 },
    { units: 'imperial', moveId: SQUAT, max: 10, weight: 95, next: 100, min: 6 },
    { units: 'imperial', moveId: PULLDOWN, max: 12, weight: 55, next: 60, min: 8 },
    { units: 'imperial', moveId: ASSISTED_PULL_UP, max: 10, weight: 70, next: 65, min: 6 },
  ])('takes $moveId from $weight to $next in $units units', ({ units, moveId, max, weight, next, min }) => {
    const member = createLiftingMember({ units });
    member.logSets(moveId, [max, max, max], { weight });

    expect(member.getSuggestion(moveId, { day: 3 })).toMatchObject({
      amount: min,
      weight: next,
      reason: 'increaseWeight',
    });
  });

  it('keeps the weight if she skipped a set', () => {
    const member = createLiftingMember();
    member.logSets(SQUAT, [10, 10], { weight: 40 });

    expect(member.getSuggestion(SQUAT, { day: 3 })).toMatchObject({ amount: 10, weight: 40 });
  });

  it('gives a weight on the imperial grid after a metric session', () => {
    const member = createLiftingMember();
    member.logSets(SQUAT, [10, 10, 10], { weight: 40 });
    member.updateProfile({ units: 'imperial' }, 1);

    expect(member.getSuggestion(SQUAT, { day: 3 }).weight).toBe(90);
  });
});

describe.each([
  { units: 'metric', weight: 50, next: 52.5, deloaded: 45, start: 20, belowStart: 15 },
  { units: 'imperial', weight: 100, next: 105, deloaded: 90, start: 45, belowStart: 35 },
])('a squat of $weight in $units units', ({ units, weight, next, deloaded, start, belowStart }) => {
  let member;
  const getSquatSuggestion = (day) => member.getSuggestion(SQUAT, { day });

  beforeEach(() => {
    member = createLiftingMember({ units, level: 'intermediate' });
  });

  it('gains a rep inside the range', () => {
    member.logSets(SQUAT, [8, 8, 8], { weight });

    expect(getSquatSuggestion(3)).toMatchObject({ amount: 9, weight, reason: 'increaseAmount' });
  });

  it('keeps its weight while one set is below the top', () => {
    member.logSets(SQUAT, [10, 10, 9], { weight });

    expect(getSquatSuggestion(3)).toMatchObject({ amount: 10, weight });
  });

  it('continues from the weight of most sets when she overrules a suggestion', () => {
    member.logSets(SQUAT, [8, 8, 8], { weight: [start, weight, weight] });

    expect(getSquatSuggestion(3)).toMatchObject({ amount: 9, weight });
  });

  it('keeps its weight after one session below the range', () => {
    member.logSets(SQUAT, [6, 5, 4], { weight });

    expect(getSquatSuggestion(3)).toMatchObject({ amount: 6, weight });
  });

  it('loses 10% after two sessions below the range', () => {
    member.logSets(SQUAT, [6, 5, 4], { weight });
    member.logSets(SQUAT, [6, 5, 5], { weight, day: 3, effort: 5 });

    expect(getSquatSuggestion(6)).toMatchObject({ amount: 6, weight: deloaded, reason: 'deloadBelowRange' });
  });

  it('needs two more sessions below the range for a second deload', () => {
    member.logSets(SQUAT, [5, 5, 4], { weight });
    member.logSets(SQUAT, [6, 6, 5], { weight: deloaded, day: 3 });

    expect(getSquatSuggestion(6).weight).toBe(deloaded);
  });

  it('progresses after a break of 14 days', () => {
    member.logSets(SQUAT, [10, 10, 10], { weight });

    expect(getSquatSuggestion(14).weight).toBe(next);
  });

  it.each([15, 55])('loses 10%% after a break of %i days', (day) => {
    member.logSets(SQUAT, [8, 8, 8], { weight });

    expect(getSquatSuggestion(day)).toMatchObject({
      amount: 8,
      weight: deloaded,
      reason: 'deloadAfterBreak',
    });
  });

  it('has no break while she does other weighted leg moves', () => {
    member.logSets(SQUAT, [10, 10, 10], { weight });
    member.logSets('leg-press', [10, 10, 10], { weight, day: 10 });

    expect(getSquatSuggestion(21).weight).toBe(next);
  });

  it('has a break while she does only bodyweight moves', () => {
    member.logSets(SQUAT, [10, 10, 10], { weight });
    member.logSets('squat', [10, 10, 10], { day: 10 });

    expect(getSquatSuggestion(21).weight).toBe(deloaded);
  });

  it('loses 10% in her second workout after a break', () => {
    member.logSets(SQUAT, [10, 10, 10], { weight });
    member.logSets('leg-press', [10, 10, 10], { weight, day: 20 });

    expect(getSquatSuggestion(22).weight).toBe(deloaded);
  });

  it('restarts as a first session after eight weeks', () => {
    member.logSets(SQUAT, [10, 10, 10], { weight });

    expect(getSquatSuggestion(56)).toMatchObject({ amount: 6, weight: start, reason: 'restartAfterBreak' });
  });

  it('restarts no heavier than her last weight', () => {
    member.logSets(SQUAT, [8, 8, 8], { weight: belowStart });

    expect(getSquatSuggestion(56).weight).toBe(belowStart);
  });

  it.each([getDate(3), null])('restarts as a first session after a birth with birthDate %s', (birthDate) => {
    member.logSets(SQUAT, [10, 10, 10], { weight });
    member.updateProfile({ pregnancyStatus: 'postnatal', birthDate }, 4);

    expect(getSquatSuggestion(46)).toMatchObject({ weight: start, reason: 'restartAfterBirth' });
  });

  it('restarts without naming the birth once she has left her postnatal plan', () => {
    member.logSets(SQUAT, [10, 10, 10], { weight });
    member.updateProfile({ pregnancyStatus: 'postnatal', birthDate: getDate(3) }, 4);
    member.applyAction({ type: 'leavePerinatalPlan' }, { day: 30 });

    expect(getSquatSuggestion(46)).toMatchObject({ weight: start, reason: 'restartAfterBreak' });
  });

  it('progresses again from her first session after a birth', () => {
    member.updateProfile({ pregnancyStatus: 'postnatal', birthDate: getDate(-90) });
    member.logSets(SQUAT, [10, 10, 10], { weight });

    expect(getSquatSuggestion(3).weight).toBe(next);
  });

  it('keeps its weight and reps after an effort of 5', () => {
    member.logSets(SQUAT, [10, 10, 10], { weight, effort: 5 });

    expect(getSquatSuggestion(3)).toMatchObject({ amount: 10, weight, reason: 'holdAfterMaxEffort' });
  });

  it('progresses after an effort of 4', () => {
    member.logSets(SQUAT, [10, 10, 10], { weight, effort: 4 });

    expect(getSquatSuggestion(3).weight).toBe(next);
  });

  it('falls back to the earlier session once a log is removed', () => {
    member.logSets(SQUAT, [8, 8, 8], { weight });
    const logId = member.logSets(SQUAT, [10, 10, 10], { weight: next, day: 3 });
    member.applyAction({ type: 'removeLog', date: getDate(3), logId }, { day: 4 });

    expect(getSquatSuggestion(6)).toMatchObject({ amount: 9, weight });
  });
});

describe.each([
  { units: 'metric', light: 4, medium: 6, heavy: 12, gym: 16, tiny: 2 },
  { units: 'imperial', light: 8, medium: 12, heavy: 25, gym: 35, tiny: 5 },
])('a dumbbell row in $units units', ({ units, light, medium, heavy, gym, tiny }) => {
  let member;
  const getRowSuggestion = (day, variant) => member.getSuggestion(ROW, { day, variant });

  beforeEach(() => {
    member = createLiftingMember({ units, places: ['home', 'gym'] });
    member.setOwnedDumbbells([light, medium, heavy]);
  });

  it('starts with the nearest weight that she owns', () => {
    member.setOwnedDumbbells([medium, heavy]);

    expect(getRowSuggestion(0).weight).toBe(medium);
  });

  it('moves to the next weight that she owns', () => {
    member.logSets(ROW, [12, 12, 12], { weight: light });

    expect(getRowSuggestion(3)).toMatchObject({ amount: 8, weight: medium });
  });

  it('gains reps above the range before a large increment', () => {
    member.logSets(ROW, [12, 12, 12], { weight: medium });

    expect(getRowSuggestion(3)).toMatchObject({
      amount: 14,
      weight: medium,
      reason: 'increaseAmountBeforeLargeIncrement',
    });
  });

  it('takes a large increment after 20 reps', () => {
    member.logSets(ROW, [20, 20, 20], { weight: medium });

    expect(getRowSuggestion(3)).toMatchObject({ amount: 8, weight: heavy });
  });

  it('gains reps above the range at her heaviest weight', () => {
    member.logSets(ROW, [12, 12, 12], { weight: heavy });

    expect(getRowSuggestion(3)).toMatchObject({
      amount: 14,
      weight: heavy,
      reason: 'increaseAmountAtHeaviestWeight',
    });
  });

  it('stops at 20 reps of her heaviest weight', () => {
    member.logSets(ROW, [20, 20, 20], { weight: heavy });

    expect(getRowSuggestion(3)).toMatchObject({ amount: 20, weight: heavy, reason: 'maxLoadReached' });
  });

  it('loses reps after a break if her next lighter weight is far lighter', () => {
    member.logSets(ROW, [10, 10, 10], { weight: heavy });

    expect(getRowSuggestion(15)).toMatchObject({ amount: 9, weight: heavy, reason: 'deloadAfterBreak' });
  });

  it('deloads to a weight that she owns after two sessions below the range', () => {
    member.logSets(ROW, [6, 6, 6], { weight: heavy });
    member.logSets(ROW, [6, 6, 6], { weight: heavy, day: 3 });

    expect(getRowSuggestion(6).weight).toBe(medium);
  });

  it('builds up from her own reps below the range at her lightest weight', () => {
    member.logSets(ROW, [5, 5, 5], { weight: light });
    member.logSets(ROW, [5, 5, 5], { weight: light, day: 3 });

    expect(getRowSuggestion(6)).toMatchObject({ amount: 6, weight: light, reason: 'minLoadReached' });
  });

  it('uses her heaviest weight at home after a heavier one at the gym', () => {
    member.logSets(ROW, [9, 9, 9], { weight: gym, variant: 'gym-only' });

    expect(getRowSuggestion(3)).toMatchObject({ amount: 12, weight: heavy, reason: 'nearestOwnedWeight' });
  });

  it('continues at the gym from her last gym session', () => {
    member.logSets(ROW, [9, 9, 9], { weight: gym, variant: 'gym-only' });
    member.logSets(ROW, [12, 12, 12], { weight: heavy, day: 3 });

    expect(getRowSuggestion(6, 'gym-only')).toMatchObject({ amount: 10, weight: gym });
  });

  describe('in pregnancy', () => {
    beforeEach(() => member.updateProfile({ pregnancyStatus: 'pregnant', dueDate: getDate(200) }));

    it('keeps its weight at the top of the range', () => {
      member.logSets(ROW, [12, 12, 12], { weight: light });

      expect(getRowSuggestion(3)).toMatchObject({ amount: 12, weight: light, reason: 'holdInPregnancy' });
    });

    it.each([3, 15, 56])('keeps its weight after %i days although she owns only heavier ones', (day) => {
      member.logSets(ROW, [12, 12, 12], { weight: tiny });

      expect(getRowSuggestion(day).weight).toBe(tiny);
    });

    it('still deloads', () => {
      member.logSets(ROW, [6, 6, 6], { weight: medium });
      member.logSets(ROW, [6, 6, 6], { weight: medium, day: 3 });

      expect(getRowSuggestion(6).weight).toBe(light);
    });
  });
});
