import { exercises } from '..';
import { yogaWorkouts } from './yoga';
import { MOVE_ANIMATIONS } from '../../figure/poses';
import { moveDefinitions } from '../../moves/moveDefinitions';

const FLOW_MOVE_IDS = ['sun-salutation', 'half-sun-salutation', 'warrior-flow', 'child-to-dog-flow'];
const TRANSITION_MOVE_IDS = ['standing-to-mat', 'mat-to-standing'];

const startsOnFloor = (moveId) => moveId !== 'sun-salutation' && moveDefinitions[moveId].isOnFloor === true;

describe.each(yogaWorkouts)('$id', ({ id, format }) => {
  const sets = exercises.filter(({ workoutId }) => workoutId === id);

  it('has no rest between sets', () => {
    expect(sets.filter(({ restSeconds }) => restSeconds > 0)).toEqual([]);
  });

  it('ends with at least 60 seconds of final-rest', () => {
    expect(sets.at(-1).moveId).toBe('final-rest');
    expect(sets.at(-1).seconds).toBeGreaterThanOrEqual(60);
  });

  it('plays each flow for a whole number of loops', () => {
    const flowSets = sets.filter(({ moveId }) => FLOW_MOVE_IDS.includes(moveId));
    expect(
      flowSets.filter(({ moveId, seconds }) => seconds % MOVE_ANIMATIONS[moveId].durationSeconds !== 0),
    ).toEqual([]);
  });

  if (format === 'video') {
    it('has a transition move between standing and floor sets', () => {
      const directCuts = sets
        .slice(1)
        .map((set, index) => [sets[index].moveId, set.moveId])
        .filter((moveIds) => !moveIds.some((moveId) => TRANSITION_MOVE_IDS.includes(moveId)));
      expect(directCuts.filter(([first, second]) => startsOnFloor(first) !== startsOnFloor(second))).toEqual(
        [],
      );
    });
  }
});
