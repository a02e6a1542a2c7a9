import { catalog } from '@/test/support/catalog';
import { buildCancelPeriod, buildSavePeriod } from '@/test/support/periodActions';
import {
  createPostnatalMember,
  createPregnantMember,
  listPlannedMoves,
  listPlannedWeek,
  listPlannedWeeks,
  sumMinutes,
} from '@/test/support/stagePlans';

import { getStageWeek } from './stageWeeks';
import { BODY_LIMITS, POSTNATAL_STAGE_KINDS } from '../catalog/vocabulary';
import { getDayMinutes } from '../member/trainingDays';

const THREE_DAYS = { mon: null, wed: null, fri: null };
const FIVE_DAYS = { ...THREE_DAYS, tue: null, sat: null };
const LIFTER = { level: 'advanced', equipment: ['dumbbells'], trainingDays: FIVE_DAYS, minutesPerDay: 45 };

const ROUTINES = [
  ['three 20-minute days', { trainingDays: THREE_DAYS, minutesPerDay: 20 }],
  ['five long days with weights', LIFTER],
  [
    'every day and every limit',
    { trainingDays: { ...FIVE_DAYS, thu: null, sun: null }, minutesPerDay: 10, limits: [...BODY_LIMITS] },
  ],
  ['two uneven days away from home', { trainingDays: { sat: 90, sun: 15 }, places: ['travel'] }],
];

const EARLY_RECOVERY_MOVE_IDS = [
  'chair-breathing',
  'pelvic-floor-hold',
  'pelvic-floor-squeeze',
  'shoulder-rolls',
  'shoulder-blade-squeeze',
  'neck-stretch',
  'standing-pelvic-tilt',
  'walk',
];

const listIds = (entries) => entries.map(({ id }) => id);
const isWalk = ({ style }) => style === 'walking';
const isStrength = ({ purpose }) => purpose === 'strength';
const isBracedLift = ({ loadTags }) => loadTags.includes('bracedLift');
const isImpact = ({ loadTags }) => loadTags.includes('impact');
const hasHolds = ({ moveIds }) => moveIds.includes('pelvic-floor-hold');

describe.each(ROUTINES)('a whole pregnancy on %s', (_name, answers) => {
  const member = createPregnantMember(4, answers);
  const weeks = listPlannedWeeks(member);
  const workouts = weeks.flat();

  it('is planned through week 42', () => {
    expect(weeks).toHaveLength(39);
  });

  it('has only pregnancy-safe workouts', () => {
    expect(listIds(workouts.filter(({ pregnancySafe }) => !pregnancySafe))).toEqual([]);
  });

  it('has no move with a safety tag after replacements', () => {
    expect(listPlannedMoves(member, workouts).flatMap(({ safetyTags }) => safetyTags)).toEqual([]);
  });

  it('has a main workout on each of her days', () => {
    const mainCounts = weeks.map((week) => week.filter(({ role }) => role === 'main').length);
    expect(new Set(mainCounts)).toEqual(new Set([Object.keys(answers.trainingDays).length]));
  });

  it('stays within the minutes of each day', () => {
    const isOverLimit = ({ date }) =>
      sumMinutes(workouts.filter((other) => other.date === date)) >
      getDayMinutes(member.summary.profile, date);
    expect(workouts.filter(isOverLimit)).toEqual([]);
  });

  it.each([
    ['a walk', isWalk],
    ['strength', isStrength],
    ['pelvic floor holds', hasHolds],
  ])('has %s every week', (_kind, isMatch) => {
    expect(weeks.filter((week) => !week.some(isMatch)).map(listIds)).toEqual([]);
  });

  it('has no heavy lift in the third trimester', () => {
    expect(listPlannedMoves(member, weeks.slice(28 - 4).flat()).filter(isBracedLift)).toEqual([]);
  });

  it('shares no strength workout between weeks 14 and 30', () => {
    const week14Ids = listIds(weeks[14 - 4]);
    expect(listIds(weeks[30 - 4].filter(isStrength)).filter((id) => week14Ids.includes(id))).toEqual([]);
  });
});

describe('a pause in a 23-week pregnancy program', () => {
  const START_WEEK = 20;
  let member;

  beforeEach(() => {
    member = createPregnantMember(START_WEEK, { trainingDays: THREE_DAYS });
  });

  it('leaves the last workout in week 42 once she resumes', () => {
    member.applyAction(buildSavePeriod('pause', 7, null), { day: 7 });
    member.applyAction(buildCancelPeriod('pause'), { day: 70 });
    const lastWorkout = listPlannedWeeks(member).flat().at(-1);
    expect(START_WEEK + Math.floor(lastWorkout.day / 7)).toBe(42);
  });

  it('keeps the length while it has no end date', () => {
    member.applyAction(buildSavePeriod('pause', 7, null), { day: 7 });
    expect(member.summary.enrollment.weeks).toBe(23);
  });

  it('removes its weeks and their workouts if it has an end date', () => {
    member.applyAction(buildSavePeriod('pause', 7, 20));
    expect(member.summary.enrollment).toMatchObject({ weeks: 21, plannedWorkoutCount: 63 });
  });

  it('restores its weeks and their workouts if it is cancelled before it starts', () => {
    member.applyAction(buildSavePeriod('pause', 7, 20));
    member.applyAction(buildCancelPeriod('pause'), { day: 1 });
    expect(member.summary.enrollment).toMatchObject({ weeks: 23, plannedWorkoutCount: 69 });
  });
});

describe('a pregnancy plan', () => {
  it.each(ROUTINES.slice(0, 2))('eases at weeks 28 and 36 on %s', (_name, answers) => {
    const member = createPregnantMember(13, answers);
    const [week27, week28, week36] = [27, 28, 36].map((week) =>
      sumMinutes(listPlannedWeek(member, week - 12)),
    );
    expect(week28).toBeLessThan(week27);
    expect(week36).toBeLessThan(week28);
  });

  it('builds a beginner’s walks to about 150 minutes a week', () => {
    const member = createPregnantMember(13, { trainingDays: FIVE_DAYS, minutesPerDay: 45 });
    const [first, eighth] = [1, 8].map((week) => sumMinutes(listPlannedWeek(member, week).filter(isWalk)));
    expect(first).toBeLessThanOrEqual(70);
    expect(Math.abs(eighth - 150)).toBeLessThanOrEqual(10);
  });

  it('keeps an experienced member’s weights every week', () => {
    const weeks = listPlannedWeeks(createPregnantMember(4, LIFTER));
    expect(weeks.filter((week) => !week.some(({ equipment }) => equipment.includes('dumbbells')))).toEqual(
      [],
    );
  });

  it('gives a beginner no weights', () => {
    const weeks = listPlannedWeeks(createPregnantMember(4, { ...LIFTER, level: 'beginner' }));
    expect(weeks.flat().flatMap(({ equipment }) => equipment)).toEqual([]);
  });

  it('teaches the pelvic floor before it lengthens the holds', () => {
    const workouts = listPlannedWeeks(createPregnantMember(20)).flat().filter(hasHolds);
    expect([...new Set(listIds(workouts))]).toEqual(
      [1, 2, 3].map((step) => `pregnancy-pelvic-floor-${step}`),
    );
  });
});

describe.each([
  { hadCaesarean: true, earlyDays: 42, impactDay: 112 },
  { hadCaesarean: false, earlyDays: 21, impactDay: 84 },
])('a whole recovery with hadCaesarean $hadCaesarean', ({ hadCaesarean, earlyDays, impactDay }) => {
  describe.each(ROUTINES)('on %s', (_name, answers) => {
    const member = createPostnatalMember(0, { ...answers, hadCaesarean, hasHadPostnatalCheck: true });
    const weeks = listPlannedWeeks(member);
    const listWorkoutsBefore = (endDay) => weeks.flat().filter(({ day }) => day < endDay);

    it('has only optional breathing in the first three days', () => {
      expect(listWorkoutsBefore(3)).toMatchObject([
        { day: 0, role: 'optional', moveIds: ['chair-breathing'] },
      ]);
    });

    it('starts with only breathing, pelvic floor, posture and walks', () => {
      const moveIds = listIds(listPlannedMoves(member, listWorkoutsBefore(earlyDays)));
      expect(EARLY_RECOVERY_MOVE_IDS).toEqual(expect.arrayContaining(moveIds));
    });

    it('has nothing over 15 minutes for six weeks', () => {
      expect(listIds(listWorkoutsBefore(42).filter(({ minutes }) => minutes > 15))).toEqual([]);
    });

    it('starts strength in the seventh week', () => {
      expect(weeks.findIndex((week) => week.some(isStrength))).toBe(6);
    });

    it(`has no impact or heavy lift before day ${impactDay}`, () => {
      const moves = listPlannedMoves(member, listWorkoutsBefore(impactDay));
      expect(listIds(moves.filter((move) => isImpact(move) || isBracedLift(move)))).toEqual([]);
    });

    it('has a main workout on each of her days from the second week', () => {
      const mainCounts = weeks.slice(1).map((week) => week.filter(({ role }) => role === 'main').length);
      expect(new Set(mainCounts)).toEqual(new Set([Object.keys(answers.trainingDays).length]));
    });
  });

  it('starts strength with short sessions and lengthens walks by only 5 minutes', () => {
    const member = createPostnatalMember(0, { ...LIFTER, hadCaesarean, hasHadPostnatalCheck: true });
    const week = listPlannedWeek(member, 7);
    expect(week.filter(isStrength)).toMatchObject([{ minutes: 10 }, { minutes: 10 }]);
    expect(Math.max(...week.filter(isWalk).map(({ minutes }) => minutes))).toBe(20);
  });

  it('has no strength without her check', () => {
    const weeks = listPlannedWeeks(createPostnatalMember(0, { ...LIFTER, hadCaesarean }));
    expect(listIds(weeks.flat().filter(isStrength))).toEqual([]);
  });

  it.each([
    ['impact', isImpact],
    ['a heavy lift', isBracedLift],
  ])('brings back %s in its last week', (_kind, isMatch) => {
    const member = createPostnatalMember(0, { ...LIFTER, hadCaesarean, hasHadPostnatalCheck: true });
    const lastWeek = listPlannedWeek(member, member.summary.enrollment.weeks);
    expect(listPlannedMoves(member, lastWeek).some(isMatch)).toBe(true);
  });
});

it.each(['firstTrimester', 'secondTrimester', 'thirdTrimester', ...POSTNATAL_STAGE_KINDS, 'gentlePlan'])(
  'names only published workouts in the %s stage',
  (kind) => {
    const sessions = [LIFTER, { level: 'beginner', equipment: [] }].flatMap((profile) =>
      [1, 4, 38].flatMap(
        (week) => getStageWeek({ kind, week }, { ...profile, places: ['home'], limits: [] }, week).sessions,
      ),
    );
    const workoutIds = sessions.flatMap((session) => session?.workoutIds ?? []);
    expect(workoutIds.filter((id) => !catalog.workouts.find(id))).toEqual([]);
  },
);
