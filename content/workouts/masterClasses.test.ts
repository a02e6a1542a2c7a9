import { exercises, getExerciseLoopId, workouts } from '.';
import { moves } from '../moves';
import { MASTER_CLASS_MOVE_IDS } from '../moves/moveIds';

const SPOKEN_WORDS_PER_SECOND = 2;

const masterClasses = workouts.filter((workout) => workout.isMasterClass);
const getChapters = (workoutId) => exercises.filter((exercise) => exercise.workoutId === workoutId);
const chapters = masterClasses.flatMap((masterClass) => getChapters(masterClass.id));

describe('master classes', () => {
  it.each(MASTER_CLASS_MOVE_IDS)('links %s to a four-minute video class', (moveId) => {
    const { masterClassId, posterId } = moves.find((move) => move.id === moveId);
    expect(masterClasses.find(({ id }) => id === masterClassId)).toMatchObject({
      format: 'video',
      minutes: 4,
      posterId,
    });
  });

  it('has no rest between chapters', () => {
    expect(chapters.filter((chapter) => chapter.restSeconds > 0)).toEqual([]);
  });

  it('has a caption that can be spoken within each chapter', () => {
    const isTooLong = ({ caption, seconds }) => caption.split(' ').length / SPOKEN_WORDS_PER_SECOND > seconds;
    expect(chapters.filter(isTooLong)).toEqual([]);
  });

  it('shows both lesson angles, the easier move and then the full-speed loop', () => {
    expect(
      getChapters('master-class-squat').map((chapter) => [chapter.name, getExerciseLoopId(chapter)]),
    ).toEqual([
      ['Set up', 'loops/squat-lesson-primary.mp4'],
      ['The movement', 'loops/squat-lesson-primary.mp4'],
      ['From another angle', 'loops/squat-lesson-secondary.mp4'],
      ['Common mistakes', 'loops/squat-lesson-primary.mp4'],
      ['Make it easier', 'loops/sit-to-stand.mp4'],
      ['Practise', 'loops/squat.mp4'],
    ]);
  });
});
