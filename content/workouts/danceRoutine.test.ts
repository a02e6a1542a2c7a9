import { exercises } from '.';
import { buildDanceRoutine } from './danceRoutine';

describe('buildDanceRoutine', () => {
  const blocks = buildDanceRoutine({
    steps: ['step-touch', 'v-step', 'grapevine'],
    rounds: 3,
    finalRestSeconds: 32,
  });

  it('practises each step before appending it to the previous steps', () => {
    expect(blocks.map(({ sets }) => sets)).toEqual([
      ['step-touch 32s'],
      ['v-step 32s'],
      ['step-touch 16s', 'v-step 16s'],
      ['grapevine 32s'],
      ['step-touch 16s', 'v-step 16s', 'grapevine 16s'],
    ]);
  });

  it('repeats only the complete routine', () => {
    expect(blocks.map(({ rounds }) => rounds)).toEqual([1, 1, 1, 1, 3]);
  });

  it('rests only after the complete routine', () => {
    expect(blocks.map((block) => block.finalRestSeconds ?? block.restSeconds)).toEqual([0, 0, 0, 0, 32]);
  });
});

it('excludes the build-up of a routine from extra rounds', () => {
  const repeatedSets = exercises.filter(
    ({ workoutId, roundGroup }) => workoutId === 'five-minute-pulse' && roundGroup,
  );
  expect(repeatedSets.map(({ moveId }) => moveId)).toEqual(['step-jack', 'knee-lift-clap', 'mambo-step']);
});
