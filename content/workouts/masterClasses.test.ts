import { exercises, getExerciseLoopId, workouts } from '.';
import { moves } from '../moves';
import { MASTER_CLASS_MOVE_IDS } from '../moves/moveIds';

const SPOKEN_WORDS_PER_SECOND = 2;

const masterClasses = workouts.filter((workout) => workout.isMasterClass);
const getChapters = (workoutId) => exercises.filter((exercise) => exercise.workoutId === workoutId);
const chapters = masterClasses.flatMap((masterClass) => getChapters(masterClass.id));

describe('master classes', () => {
  it.each(MASTER_CLASS_MOVE_IDS)('links %s to a four-minute video class', (moveId) => {
    const { masterClassId } = moves.find((move) => move.id === moveId);
    expect(masterClasses.find(({ id }) => id === masterClassId)).toMatchObject({
      format: 'video',
      minutes: 4,
      posterId: expect.stringContaining(`/${moveId}.webp`),
    });
  });

  it('has no rest between chapters', () => {
    expect(chapters.filter((chapter) => chapter.restSeconds > 0)).toEqual([]);
  });

  it('has a caption that can be spoken within each chapter', () => {
    const isTooLong = ({ caption, seconds }) => caption.split(' ').length / SPOKEN_WORDS_PER_SECOND > seconds;
    expect(chapters.filter(isTooLong)).toEqual([]);
  });

  it('shows a still, both angles, the mistake, the easier move and then the full-speed loop', () => {
    expect(
      getChapters('master-class-squat').map((chapter) => [chapter.name, getExerciseLoopId(chapter)]),
    ).toEqual([
      ['Set up', 'loops/instructor-7/squat-set-up.mp4'],
      ['The movement', 'loops/instructor-7/squat-slow-primary.mp4'],
      ['From another angle', 'loops/instructor-7/squat-slow-secondary.mp4'],
      ['Common mistakes', 'loops/instructor-7/squat-mistake.mp4'],
      ['Make it easier', 'loops/instructor-7/sit-to-stand.mp4'],
      ['Practise', 'loops/instructor-7/squat.mp4'],
    ]);
  });

  it.each([
    ['Set up', 'posters/instructor-7/squat-set-up.webp'],
    ['Common mistakes', 'gifs/instructor-7/squat-mistake.gif'],
  ])('shows %s as %s when it is played as GIFs', (name, gifId) => {
    expect(getChapters('master-class-squat').find((chapter) => chapter.name === name).gifId).toBe(gifId);
  });
});
