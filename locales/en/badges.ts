export const badges = {
  title: 'Badges',
  count: '{{earned}} of {{total}} earned',
  earned: 'Earned',
  earnedOn: 'Earned {{date}}',
  locked: 'Still to come',
  progress: '{{value}} of {{threshold}}',
  next: 'Your next badge',
};
