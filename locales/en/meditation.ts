export const meditation = {
  listTitle: 'Meditations',
  seeAll: 'See all meditations',
  offline: 'Meditations need a connection to start. Try again once you’re back online.',
  loadFailed: 'The audio is taking too long to load.',
  progress: 'Meditation progress',
  restart: 'Start again',
  muteVoice: 'Mute the voice',
  unmuteVoice: 'Unmute the voice',
  finishedTitle: 'Take this with you',
  finishedMessage: 'Your meditation is logged.',
};
