import { screen } from '@testing-library/react-native';

import { TEXT_STYLES } from '@/constants/typography';
import { listExercises } from '@/domain/catalog/catalog';
import { buildTimeline } from '@/domain/player/timeline';
import { catalog } from '@/test/support/catalog';

import { launchAsMember, openRoute, pressControl, pressElement } from './support/app';
import { advanceTimeInSteps, loadVideo, pressButton } from './support/players';

const workout = catalog.workouts.find('a-stronger-back');
const findEasierMove = ({ moveId }) => catalog.moves.find(catalog.moves.find(moveId).easierOption.moveId);
const { exercise } = buildTimeline(listExercises(catalog, workout.id)).find(
  (segment) => segment.kind === 'work' && findEasierMove(segment.exercise),
);

let player;
beforeEach(async () => {
  await launchAsMember();
  await openRoute(`/workouts/${workout.id}/play`);
  player = await loadVideo(workout);
  await pressButton('Chapters');
  await pressElement(screen.getAllByText(exercise.name)[0]);
});

test('the clock has the size of the GIF player’s', () => {
  expect(screen.getByRole('timer')).toHaveStyle({ fontSize: TEXT_STYLES.clock.fontSize });
});

test('the move is named once', () => {
  expect(screen.getAllByText(exercise.name)).toHaveLength(1);
});

test('Easier shows the easier move’s GIF while the video keeps playing', async () => {
  const { name, gifId } = findEasierMove(exercise);
  await pressControl('checkbox', 'Easier');
  await advanceTimeInSteps(250);

  expect(screen.getByLabelText(name).props.source[0].uri).toContain(gifId);
  expect(player.playing).toBe(true);
});
