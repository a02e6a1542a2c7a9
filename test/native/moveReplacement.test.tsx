import { screen } from '@testing-library/react-native';

import { useMemberStore } from '@/stores/member.store';
import { playerStore } from '@/stores/player.store';
import { catalog } from '@/test/support/catalog';
import { createLocalMember } from '@/test/support/localMember';

import { advanceTime, launchAsMember, openRoute, pressControl, restartApp } from './support/app';
import { pressButton } from './support/players';

const readPermanentReplacements = () => useMemberStore.getState().member.summary.moveReplacements;

describe('the GIF player', () => {
  async function openReplaceSheetDuringMarch() {
    await launchAsMember();
    await openRoute('/workouts/full-body-foundations/play');
    await pressButton('Skip');
    await advanceTime(2_000);
    await pressButton('Replace');
  }

  test('restarts the set with the chosen move, and stores no permanent replacement', async () => {
    await openReplaceSheetDuringMarch();
    await pressButton(/Step touch/);

    expect(screen.getByLabelText('Step touch').props.source[0].uri).toContain('gifs/step-touch.gif');
    expect(playerStore.getValue().positionMs).toBe(10_000);
    expect(readPermanentReplacements()).toEqual([]);
  });

  test('keeps a session replacement after a restart', async () => {
    await openReplaceSheetDuringMarch();
    await pressButton(/Step touch/);
    await restartApp();
    await pressButton('Resume workout');

    expect(screen.getByRole('heading', { name: 'Step touch' })).toBeVisible();
  });

  test('stores a permanent replacement for Always', async () => {
    await openReplaceSheetDuringMarch();
    await pressControl('radio', 'Always');
    await pressButton(/Step touch/);

    expect(readPermanentReplacements()).toMatchObject([{ id: 'march', replacementId: 'step-touch' }]);
  });
});

test('Undo in Settings removes a permanent replacement', async () => {
  const member = createLocalMember();
  member.applyAction({ type: 'setMoveReplacement', moveId: 'squat', replacementId: 'glute-bridge' });
  await launchAsMember(member);
  await openRoute('/settings');
  await pressButton('Undo replacing Squat');

  expect(readPermanentReplacements()).toMatchObject([{ id: 'squat', replacementId: null }]);
  expect(screen.queryByText('Replaced moves')).toBeNull();
});

describe('the workout detail with the knees limit', () => {
  async function openDetail(workoutId) {
    await launchAsMember(createLocalMember({ limits: ['knees'] }));
    await openRoute(`/workouts/${workoutId}`);
  }

  test('lists a replacement instead of an excluded move', async () => {
    await openDetail('strong-legs-first-steps');

    expect(screen.getByText('Instead of Wall sit')).toBeVisible();
    expect(screen.queryByText('Wall sit')).toBeNull();
  });

  test('warns about a video with an excluded move', async () => {
    const video = catalog.workouts
      .list()
      .find(({ format, moveIds }) => format === 'video' && moveIds.includes('squat'));
    await openDetail(video.id);

    expect(screen.getByText(/moves can’t be replaced/)).toBeVisible();
  });
});
