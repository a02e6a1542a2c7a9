import { listPeers } from './peerList';

const NOW = 1_000;
const createRow = (id, hasTrained) => ({ id, trainedUntil: hasTrained ? NOW + 1 : null });

it('lists her connections first, and then those who have trained', () => {
  const peers = listPeers(
    [createRow('friend', false)],
    [createRow('resting', false), createRow('trained', true)],
    NOW,
  );
  expect(peers.map(({ id }) => id)).toEqual(['friend', 'trained', 'resting']);
});

it('lists a connection who is also in the page once, with the row of the page', () => {
  expect(listPeers([createRow('friend', false)], [createRow('friend', true)], NOW)).toMatchObject([
    { isConnected: true, hasTrainedToday: true },
  ]);
});
