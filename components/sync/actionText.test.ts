import { createTickAction } from '@/domain/actions/payloads';
import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { formatActionSubject } from './actionText';

const member = createLocalMember();

it.each(['workout', 'meal', 'meditation', 'habit'])('names the tick of a %s by its title', (type) => {
  const [item] = member.listItems(0, type);
  expect(formatActionSubject(createTickAction(getDate(0), item, true), member.summary, catalog)).toBe(
    item.title,
  );
});

it.each([
  [{ type: 'updateProfile', changes: { diet: 'vegan' } }, 'Your profile'],
  [{ type: 'setPaused', isPaused: true }, 'Your plan'],
])('names %j as %s', (action, subject) => {
  expect(formatActionSubject(action, member.summary, catalog)).toBe(subject);
});
