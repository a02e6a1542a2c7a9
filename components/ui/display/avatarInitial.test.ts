import { getAvatarInitial } from './avatarInitial';

test.each([
  ['zoë', 'Z'],
  ['🇮🇪 Aoife', '🇮🇪'],
  ['🇬🇧🇮🇪', '🇬🇧'],
  ['🏳️‍🌈 Sam', '🏳️‍🌈'],
  ['🏃🏽‍♀️ Ana', '🏃🏽‍♀️'],
  ['नीता', 'नी'],
  ['', ''],
])('the initial of %j is the whole grapheme cluster %j', (name, initial) => {
  expect(getAvatarInitial(name)).toBe(initial);
});
