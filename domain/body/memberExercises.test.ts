import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';
import { buildMovePreferences } from '@/test/support/movePreferences';

import { getAdaptedWorkout, listAdaptedExercises, listMemberExercises } from './memberExercises';
import { listReplacementOptions } from './replacementOptions';
import { listExercises } from '../catalog/catalog';
import { BODY_LIMITS } from '../catalog/vocabulary';
import { buildTimeline } from '../player/timeline';

const workout = catalog.workouts.find('strong-legs-first-steps');

function listSets(member, defaultMoveId, sessionReplacements) {
  const query = { workoutId: workout.id, date: getDate(0), sessionReplacements };
  return listMemberExercises(member.state, query, catalog).filter(
    (exercise) => exercise.defaultMoveId === defaultMoveId,
  );
}

function createMemberWithReplacement(moveId, replacementId) {
  const member = createLocalMember({ equipment: ['dumbbells'], level: 'intermediate' });
  member.applyAction({ type: 'setMoveReplacement', moveId, replacementId });
  return member;
}

describe('the dose of a replacement', () => {
  const member = createLocalMember();
  const listReplacedSets = (moveId, replacementId) => listSets(member, moveId, { [moveId]: replacementId });

  it('keeps the reps at the same tempo', () => {
    expect(listReplacedSets('calf-raise', 'glute-bridge')[0]).toMatchObject({ reps: 12, secondsPerRep: 3 });
  });

  it('has fewer reps at a slower tempo', () => {
    expect(listReplacedSets('calf-raise', 'good-morning')[0]).toMatchObject({ reps: 8, secondsPerRep: 4 });
  });

  it('is timed for a hold', () => {
    const [{ seconds, reps }] = listReplacedSets('calf-raise', 'wall-sit');
    expect({ seconds, reps }).toEqual({ seconds: 35, reps: undefined });
  });

  it('keeps the sides for a one-sided move', () => {
    expect(listReplacedSets('reverse-lunge', 'clamshell').slice(0, 2)).toMatchObject([
      { moveId: 'clamshell', side: 'right' },
      { moveId: 'clamshell', side: 'left' },
    ]);
  });

  it('has no side for a two-sided move', () => {
    expect(listReplacedSets('reverse-lunge', 'glute-bridge').filter(({ side }) => side)).toEqual([]);
  });

  it.each(BODY_LIMITS)('keeps the start time of every set under the limit %s', (limit) => {
    const preferences = buildMovePreferences({ limits: [limit] });
    const listStartSeconds = (exercises) =>
      buildTimeline(exercises)
        .filter(({ kind }) => kind === 'work')
        .map(({ startSeconds }) => startSeconds);
    for (const gifWorkout of catalog.workouts.list().filter(({ format }) => format === 'gif')) {
      expect(listStartSeconds(listAdaptedExercises(gifWorkout, preferences, catalog))).toEqual(
        listStartSeconds(listExercises(catalog, gifWorkout.id)),
      );
    }
  });
});

describe('a permanent replacement', () => {
  it('replaces the move and names the original', () => {
    const member = createMemberWithReplacement('wall-sit', 'glute-bridge');
    expect(listSets(member, 'wall-sit')[0]).toMatchObject({
      moveId: 'glute-bridge',
      replacedName: 'Wall sit',
    });
  });

  it('is removed by a null replacementId', () => {
    const member = createMemberWithReplacement('wall-sit', 'glute-bridge');
    member.applyAction({ type: 'setMoveReplacement', moveId: 'wall-sit', replacementId: null });
    expect(listSets(member, 'wall-sit')[0].moveId).toBe('wall-sit');
  });

  it('is overridden by a session replacement', () => {
    const member = createMemberWithReplacement('wall-sit', 'glute-bridge');
    expect(listSets(member, 'wall-sit', { 'wall-sit': 'wall-sit' })[0].moveId).toBe('wall-sit');
  });

  it.each([
    ['glute-bridge', { pregnancyStatus: 'pregnant' }],
    ['sumo-squat', { limits: ['pelvicGirdle'] }],
    ['goblet-squat', { equipment: [] }],
    ['side-lunge', { level: 'beginner' }],
  ])('with %s is ignored after the profile change %j', (replacementId, changes) => {
    const member = createMemberWithReplacement('wall-sit', replacementId);
    member.applyAction({ type: 'updateProfile', changes });
    expect(listSets(member, 'wall-sit')[0].moveId).toBe('wall-sit');
  });

  it.each([
    ['has another purpose', 'crunch'],
    ['is one-sided and the move is not', 'clamshell'],
  ])('is ignored if it %s', (_, replacementId) => {
    expect(listSets(createMemberWithReplacement('wall-sit', replacementId), 'wall-sit')[0].moveId).toBe(
      'wall-sit',
    );
  });

  it('is refused for an unknown move', () => {
    expect(
      createLocalMember().tryAction({
        type: 'setMoveReplacement',
        moveId: 'squat',
        replacementId: 'missing',
      }),
    ).toBe('unknownContent');
  });
});

describe('a video', () => {
  const video = catalog.workouts
    .list()
    .find(({ format, moveIds }) => format === 'video' && moveIds.includes('squat'));
  const preferences = buildMovePreferences({ limits: ['knees'] });
  const listMoveIds = (format) =>
    listAdaptedExercises({ ...video, format }, preferences, catalog).map(({ moveId }) => moveId);

  it('keeps its moves', () => {
    expect(listMoveIds('video')).toContain('squat');
  });

  it('has its excluded moves replaced when it is played as GIFs', () => {
    expect(listMoveIds('gif')).not.toContain('squat');
  });
});

it('shows a replacement with the pregnant figure during a pregnancy', () => {
  const member = createLocalMember({ pregnancyStatus: 'pregnant' });
  expect(listSets(member, 'wall-sit', { 'wall-sit': 'sumo-squat' })[0].gifId).toBe(
    'gifs/sumo-squat-pregnant.gif',
  );
});

it('gives an adapted workout the poster and the equipment of its replacements', () => {
  const preferences = buildMovePreferences({ equipment: ['dumbbells'] }, { 'wall-sit': 'goblet-squat' });
  expect(
    getAdaptedWorkout({ ...workout, posterId: 'posters/wall-sit.webp' }, preferences, catalog),
  ).toMatchObject({ posterId: 'posters/goblet-squat.webp', equipment: ['dumbbells'] });
});

describe('listReplacementOptions', () => {
  function listOptionIds(defaultMoveId, preferences) {
    const exercises = listAdaptedExercises(workout, preferences, catalog);
    const exercise = exercises.find((candidate) => candidate.defaultMoveId === defaultMoveId);
    return listReplacementOptions(exercise, exercises, preferences.profile, catalog).map(({ id }) => id);
  }

  it('offers the most similar move first', () => {
    expect(listOptionIds('sit-to-stand', buildMovePreferences())[0]).toBe('squat');
  });

  it('offers moves that the section uses if no other is suitable', () => {
    expect(listOptionIds('good-morning', buildMovePreferences({ limits: ['knees'] }))).toContain(
      'glute-bridge',
    );
  });

  it('omits a move that the section already uses twice', () => {
    const preferences = buildMovePreferences(
      { limits: ['knees'] },
      { 'calf-raise': 'glute-bridge', 'sit-to-stand': 'glute-bridge', 'good-morning': 'calf-raise' },
    );
    expect(listOptionIds('good-morning', preferences)).toEqual([
      'good-morning',
      'sit-to-stand',
      'seated-leg-extension',
    ]);
  });

  it('omits a move against the limits', () => {
    expect(listOptionIds('sit-to-stand', buildMovePreferences({ limits: ['knees'] }))).not.toContain('squat');
  });

  it('omits a move that is unsafe in pregnancy', () => {
    expect(listOptionIds('good-morning', buildMovePreferences())).toContain('glute-bridge');
    expect(
      listOptionIds('good-morning', buildMovePreferences({ pregnancyStatus: 'pregnant' })),
    ).not.toContain('glute-bridge');
  });

  it('offers the default move first once it is replaced', () => {
    expect(listOptionIds('wall-sit', buildMovePreferences({}, { 'wall-sit': 'squat' }))[0]).toBe('wall-sit');
  });
});
