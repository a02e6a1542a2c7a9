export const meditation = {
  listTitle: 'Meditations',
  seeAll: 'See all meditations',
  offline: 'This meditation needs a connection. It will load as soon as you’re back online.',
  loadFailed: 'The audio is taking too long to load.',
  seek: 'Position in the meditation',
  skipped:
    'You skipped a fair part of this one, so it isn’t logged yet. Listen to the rest whenever you like.',
  restart: 'Start again',
  muteVoice: 'Mute the voice',
  unmuteVoice: 'Unmute the voice',
  finishedTitle: 'Take this with you',
  finishedMessage: 'Your meditation is logged.',
};
