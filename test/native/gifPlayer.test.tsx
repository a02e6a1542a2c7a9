import { act, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';

import { listExercises } from '@/domain/catalog/catalog';
import { buildTimeline } from '@/domain/player/timeline';
import { playerStore } from '@/stores/player.store';
import { catalog } from '@/test/support/catalog';

import {
  advanceTime,
  expectPointsToday,
  launchAsMember,
  openRoute,
  pressElement,
  restartApp,
} from './support/app';
import { onAudioPlay } from './support/fakeAudio';
import { advanceTimeInSteps, pressButton } from './support/players';

const WORKOUT_ID = 'full-body-foundations';
const workSegments = buildTimeline(listExercises(catalog, WORKOUT_ID)).filter(({ kind }) => kind === 'work');

const readPositionSeconds = () => playerStore.getValue().positionMs / 1000;
const getImage = (exercise) => screen.getByLabelText(exercise.name);

async function playWorkout() {
  await launchAsMember();
  await openRoute(`/workouts/${WORKOUT_ID}/play`);
}

async function skipToExercise(index) {
  for (let pressCount = 0; pressCount <= index; pressCount += 1) await pressButton('Next move');
}

test.each(['Pause', 'How to', 'Back'])('%s stops the clock and the voice', async (name) => {
  await playWorkout();
  await pressButton(name);
  await advanceTime(2_000);

  expect(readPositionSeconds()).toBe(0);
  expect(Speech.stop).toHaveBeenCalled();
});

test.each([
  ['Play', 'Pause'],
  ['Keep going', 'Back'],
])('%s restarts the clock after %s', async (resumeName, pauseName) => {
  await playWorkout();
  await pressButton(pauseName);
  await advanceTime(5_000);
  await pressButton(resumeName);
  await advanceTime(2_000);

  expect(readPositionSeconds()).toBe(2);
});

test.each([
  ['Next move', 2],
  ['Previous move', 0],
])('%s goes from exercise index 1 to index %i', async (name, index) => {
  const { exercise, startSeconds } = workSegments[index];
  await playWorkout();
  await skipToExercise(1);
  await pressButton(name);

  expect(readPositionSeconds()).toBe(startSeconds);
  expect(getImage(exercise).props.source[0].uri).toContain(exercise.gifId);
});

test('Skip ends the countdown', async () => {
  await playWorkout();
  await pressButton('Skip');

  expect(readPositionSeconds()).toBe(workSegments[0].startSeconds);
});

test('"+15 s" extends the countdown', async () => {
  await playWorkout();
  await pressButton('+15 s');
  await advanceTime(2_000);

  expect(screen.getByRole('timer')).toHaveTextContent('23');
});

test('Easier shows the GIF of the easier move', async () => {
  const index = workSegments.findIndex(({ exercise }) => exercise.moveId === 'arm-circles');
  const easierMove = catalog.moves.find('shoulder-rolls');
  await playWorkout();
  await skipToExercise(index);
  await pressElement(screen.getByText('Easier'));

  expect(getImage(easierMove).props.source[0].uri).toContain(easierMove.gifId);
});

test('after a restart, Today offers to resume at the same move', async () => {
  await playWorkout();
  await skipToExercise(2);
  await restartApp();
  await pressButton('Resume workout');

  expect(screen.getByText(/Move 3 of/)).toBeVisible();
});

test('going back asks first, and offers the minutes that she trained', async () => {
  await playWorkout();
  await act(() => playerStore.setValue({ ...playerStore.getValue(), trainedMs: 105_000 }));
  await pressButton('Back');
  await pressButton('End and save 2 min');
  await pressButton('Done');

  expectPointsToday(2);
});

test('the player pauses at its position if timers were suspended for 30 minutes', async () => {
  await playWorkout();
  jest.setSystemTime(Date.now() + 30 * 60_000);
  await advanceTime(1_000);

  expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
  expect(screen.getByText(/Move 1 of/)).toBeVisible();
});

describe('cues', () => {
  async function playThroughCountdown() {
    Speech.speak.mockClear();
    await advanceTime(6_000);
    await advanceTimeInSteps(5_000);
  }

  test('three countdown beeps, a start beep and the voice announce a move', async () => {
    await playWorkout();
    await playThroughCountdown();

    expect(onAudioPlay).toHaveBeenCalledTimes(4);
    expect(Speech.speak.mock.lastCall[0]).toMatch(new RegExp(`^${workSegments[0].exercise.name}`));
  });

  test('"Mute cues" disables the voice and the beeps', async () => {
    await playWorkout();
    await pressButton('Mute cues');
    await playThroughCountdown();

    expect(Speech.speak).not.toHaveBeenCalled();
    expect(onAudioPlay).not.toHaveBeenCalled();
  });
});
