export const masterClass = {
  watch: 'Watch',
  watched: 'Watched',
  watchedTitle: 'Master class watched',
  minutesLogged_one: 'A minute is in your log.',
  minutesLogged_other: '{{count}} minutes are in your log.',
  position: 'Chapter {{current}} of {{total}}',
  previous: 'Previous chapter',
  next: 'Next chapter',
};
