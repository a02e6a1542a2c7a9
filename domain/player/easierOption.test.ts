import { catalog, createTestCatalog } from '@/test/support/catalog';
import { buildFirstDayProfile } from '@/test/support/movePreferences';

import { findEasierOption } from './easierOption';

const findOption = (moveId, answers) =>
  findEasierOption(catalog.moves.find(moveId), buildFirstDayProfile(answers), catalog);

it('returns the linked move', () => {
  expect(findOption('push-up').move.id).toBe('knee-push-up');
});

it('skips a linked move against the limits', () => {
  expect(findOption('push-up', { limits: ['knees'] })).toMatchObject({
    text: 'Stand and push from a wall.',
    move: { id: 'wall-push-up' },
  });
});

it('skips a linked move that is unsafe in pregnancy', () => {
  expect(findOption('mountain-climber', { pregnancyStatus: 'pregnant' }).move.id).toBe('march');
});

it('omits a text option against the limits', () => {
  expect(findOption('forearm-plank', { limits: ['knees'] })).toBeUndefined();
});

it('terminates on a cycle of excluded moves', () => {
  const move = { ...catalog.moves.find('squat'), easierOption: { text: 'Squat.', moveId: 'squat' } };
  const profile = buildFirstDayProfile({ limits: ['knees'] });
  expect(findEasierOption(move, profile, createTestCatalog({ moves: [move] }))).toBeUndefined();
});
