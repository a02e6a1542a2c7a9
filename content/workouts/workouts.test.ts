import { exerciseSchema, workoutSchema } from '@/domain/catalog/schema';
import { BODY_AREAS, LEVELS, PLACES, WORKOUT_STYLES } from '@/domain/catalog/vocabulary';
import { buildTimeline, getTimelineSeconds } from '@/domain/player/timeline';

import { exercises, getExerciseLoopId, getWorkoutMusicTrack, workouts } from '.';
import { moveDefinitions } from '../moves/moveDefinitions';
import { MOVE_IDS, ONE_SIDED_MOVE_IDS, PREGNANT_FIGURE_MOVE_IDS } from '../moves/moveIds';

const library = workouts.filter((workout) => !workout.isMasterClass);

const getWorkout = (workoutId) => workouts.find((workout) => workout.id === workoutId);
const getWorkoutsOfStyle = (style) => library.filter((workout) => workout.style === style);
const getExercises = (workout) => exercises.filter((exercise) => exercise.workoutId === workout.id);
const getMainExercises = (workout) => getExercises(workout).filter(({ section }) => section === 'main');
const getDurationSeconds = (workout) => getTimelineSeconds(buildTimeline(getExercises(workout)));
const getFailingIds = (entries, isValid) =>
  entries.filter((entry, index) => !isValid(entry, index)).map(({ id }) => id);
const countDistinct = (entries, field) => new Set(entries.map((entry) => entry[field])).size;

describe('published entries', () => {
  it('match the workout schema', () => {
    expect(workoutSchema.array().parse(workouts)).toEqual(workouts);
  });

  it('match the exercise schema', () => {
    expect(exerciseSchema.array().parse(exercises)).toEqual(exercises);
  });

  it('state no duration in the title of a workout that takes extra rounds', () => {
    const durationPattern = /minute|hour|\b(ten|fifteen|twenty|thirty)\b/i;
    const extensibleWorkouts = workouts.filter(({ extraRound }) => extraRound);

    expect(getFailingIds(extensibleWorkouts, ({ title }) => !durationPattern.test(title))).toEqual([]);
  });

  it('state no duration or set count in the description of a workout that takes extra rounds', () => {
    const dosePattern = /minute|hour|\b(one|two|three|four|five)( \w+)? (sets|rounds?|times)\b/i;
    const extensibleWorkouts = workouts.filter(({ extraRound }) => extraRound);

    expect(getFailingIds(extensibleWorkouts, ({ description }) => !dosePattern.test(description))).toEqual(
      [],
    );
  });

  it.each(['id', 'title', 'description'])('have a unique workout %s', (field) => {
    expect(countDistinct(workouts, field)).toBe(workouts.length);
  });

  it('have a unique exercise id', () => {
    expect(countDistinct(exercises, 'id')).toBe(exercises.length);
  });
});

describe('every workout', () => {
  it('lasts its listed minutes when rounded', () => {
    expect(
      getFailingIds(library, (workout) => Math.round(getDurationSeconds(workout) / 60) === workout.minutes),
    ).toEqual([]);
  });

  it('has a warm-up, a main section and a cool-down, in that order', () => {
    const getSections = (workout) => [...new Set(getExercises(workout).map(({ section }) => section))];
    expect(
      getFailingIds(library, (workout) => getSections(workout).join() === 'warmUp,main,coolDown'),
    ).toEqual([]);
  });

  it('uses no move above its level', () => {
    const isValid = ({ moveId, workoutId }) =>
      LEVELS.indexOf(moveDefinitions[moveId].level) <= LEVELS.indexOf(getWorkout(workoutId).level);
    expect(getFailingIds(exercises, isValid)).toEqual([]);
  });

  it('sets a side exactly on one-sided moves', () => {
    expect(
      getFailingIds(
        library.flatMap(getExercises),
        ({ moveId, side }) => ONE_SIDED_MOVE_IDS.includes(moveId) === (side !== undefined),
      ),
    ).toEqual([]);
  });

  it('has the same sets on the left as on the right', () => {
    const getSets = (side) =>
      exercises
        .filter((exercise) => exercise.side === side)
        .map(({ workoutId, moveId, seconds, reps }) => ({ workoutId, moveId, seconds, reps }));
    expect(getSets('left')).toEqual(getSets('right'));
  });

  it('counts even reps, so that alternating moves work both sides equally', () => {
    const countedExercises = exercises.filter((exercise) => exercise.reps);
    expect(getFailingIds(countedExercises, ({ reps }) => reps % 2 === 0)).toEqual([]);
  });

  it('takes its poster from a main move', () => {
    const isValid = (workout) =>
      getMainExercises(workout).some(({ moveId }) => workout.posterId.includes(`/${moveId}`));
    expect(getFailingIds(library, isValid)).toEqual([]);
  });

  it('has a different poster from the previous workout, unless it is a walk', () => {
    const isValid = ({ style, posterId }, index) =>
      style === 'walking' || posterId !== library[index - 1]?.posterId;
    expect(getFailingIds(library, isValid)).toEqual([]);
  });
});

describe('styles', () => {
  it.each(getWorkoutsOfStyle('tabata'))('$id is 20 s on and 10 s off in sets of eight', (workout) => {
    const intervals = getMainExercises(workout);
    const isLastOfEight = (index) => index % 8 === 7;
    const isValid = ({ seconds, restSeconds }, index) =>
      seconds === 20 && (isLastOfEight(index) ? restSeconds >= 10 : restSeconds === 10);
    expect(intervals.length % 8).toBe(0);
    expect(getFailingIds(intervals, isValid)).toEqual([]);
  });

  it('shows only the pregnant figure in pregnancy workouts', () => {
    const isValid = ({ moveId, gifId }) =>
      PREGNANT_FIGURE_MOVE_IDS.includes(moveId) && gifId === `gifs/${moveId}-pregnant.gif`;
    expect(getFailingIds(getWorkoutsOfStyle('pregnancy').flatMap(getExercises), isValid)).toEqual([]);
  });

  it.each(['strength', 'dumbbell', 'sculpting'])('counts reps in %s GIF workouts', (style) => {
    const gifWorkouts = getWorkoutsOfStyle(style).filter(({ format }) => format === 'gif');
    expect(getFailingIds(gifWorkouts, (workout) => getExercises(workout).some(({ reps }) => reps))).toEqual(
      [],
    );
  });
});

describe('the library', () => {
  const shortGentleWorkouts = library.filter(
    ({ isGentle, minutes, places }) => isGentle && minutes <= 10 && places.length === PLACES.length,
  );

  it.each(['video', 'gif'])('has at least 35 %s workouts', (format) => {
    expect(library.filter((workout) => workout.format === format).length).toBeGreaterThanOrEqual(35);
  });

  it.each(WORKOUT_STYLES)('has at least three %s workouts', (style) => {
    expect(getWorkoutsOfStyle(style).length).toBeGreaterThanOrEqual(3);
  });

  it.each(LEVELS)('covers every body area at the %s level', (level) => {
    const bodyAreas = library
      .filter((workout) => workout.level === level)
      .flatMap((workout) => workout.bodyAreas);
    expect(new Set(bodyAreas)).toEqual(new Set(BODY_AREAS));
  });

  it.each(LEVELS)('covers every place in 10 minutes or less at the %s level', (level) => {
    const shortWorkouts = library.filter((workout) => workout.level === level && workout.minutes <= 10);
    expect(new Set(shortWorkouts.flatMap((workout) => workout.places))).toEqual(new Set(PLACES));
  });

  it.each(['toning', 'strength', 'danceCardio', 'barre', 'hiit', 'kickboxing', 'yoga', 'stretching'])(
    'has equipment-free beginner %s workouts of 10, 15 and 20 minutes',
    (style) => {
      const candidates = getWorkoutsOfStyle(style).filter(
        ({ level, equipment }) => level === 'beginner' && equipment.length === 0,
      );
      expect(candidates.map(({ minutes }) => minutes)).toEqual(expect.arrayContaining([10, 15, 20]));
    },
  );

  it('has at least ten short gentle workouts', () => {
    expect(shortGentleWorkouts.length).toBeGreaterThanOrEqual(10);
  });

  it.each(['pregnancy', 'postnatal'])('has at least four short gentle %s workouts', (style) => {
    expect(shortGentleWorkouts.filter((workout) => workout.style === style).length).toBeGreaterThanOrEqual(4);
  });

  it('uses every move', () => {
    expect(new Set(library.flatMap(getExercises).map(({ moveId }) => moveId))).toEqual(new Set(MOVE_IDS));
  });
});

describe('full-body-foundations', () => {
  const workout = getWorkout('full-body-foundations');

  it('is an equipment-free beginner toning workout in GIF format', () => {
    expect(workout).toMatchObject({
      style: 'toning',
      level: 'beginner',
      format: 'gif',
      equipment: [],
      bodyAreas: ['fullBody'],
    });
  });

  it('lasts exactly 20 minutes', () => {
    expect(getDurationSeconds(workout)).toBe(20 * 60);
  });
});

describe('five-minute-wake-up', () => {
  const workout = getWorkout('five-minute-wake-up');

  it('is a pregnancy-safe beginner workout in GIF format', () => {
    expect(workout).toMatchObject({ minutes: 5, level: 'beginner', format: 'gif', pregnancySafe: true });
  });

  it.each(['reps', 'side'])('has an exercise with %s', (field) => {
    expect(getExercises(workout).filter((exercise) => exercise[field])).not.toHaveLength(0);
  });
});

describe('mediaIds', () => {
  it('holds one MP4 for a video workout', () => {
    expect(getWorkout('dance-break').mediaIds).toEqual(['videos/dance-break.mp4']);
  });

  it('holds each GIF once for a GIF workout', () => {
    const workout = getWorkout('full-body-foundations');
    expect(workout.mediaIds).toEqual([...new Set(getExercises(workout).map(({ gifId }) => gifId))]);
  });
});

describe('getExerciseLoopId', () => {
  it.each([
    ['morning-mat', 'right', 'loops/instructor-32/warrior-two.mp4'],
    ['morning-mat', 'left', 'loops/instructor-32/warrior-two-left.mp4'],
    ['prenatal-flow', 'left', 'loops/instructor-96-pregnant/warrior-two-left.mp4'],
  ])('maps warrior-two in %s on the %s side to %s', (workoutId, side, expectedLoopId) => {
    const exercise = getExercises(getWorkout(workoutId)).find(
      (candidate) => candidate.moveId === 'warrior-two' && candidate.side === side,
    );
    expect(getExerciseLoopId(exercise)).toBe(expectedLoopId);
  });

  it('throws for an unknown exercise', () => {
    expect(() => getExerciseLoopId({ id: 'missing-1' })).toThrow('Unknown exercise id "missing-1"');
  });
});

describe('getWorkoutMusicTrack', () => {
  it.each([
    ['dance-break', 'upbeat'],
    ['leg-day', 'steady'],
    ['morning-mat', 'calm'],
    ['master-class-jab-cross', 'calm'],
  ])('gives %s the %s track', (workoutId, expectedTrack) => {
    expect(getWorkoutMusicTrack(getWorkout(workoutId))).toBe(expectedTrack);
  });
});
