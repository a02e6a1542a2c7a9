import * as Speech from 'expo-speech';

import { catalog } from '@/test/support/catalog';

import { advanceTime, launchAsMember, openRoute } from './support/app';
import { onAudioPlay } from './support/fakeAudio';
import { advanceTimeInSteps } from './support/players';

test('the first move of a yoga workout is announced by speech without beeps', async () => {
  const workout = catalog.workouts.find('steady-and-standing');
  await launchAsMember();
  await openRoute(`/workouts/${workout.id}/play`);
  await advanceTime(6_000);
  await advanceTimeInSteps(5_000);

  expect(Speech.speak.mock.lastCall[0]).toMatch(new RegExp(`^${catalog.moves.find('sun-breath').name}`));
  expect(onAudioPlay).not.toHaveBeenCalled();
});
