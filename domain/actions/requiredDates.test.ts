import { catalog } from '@/test/support/catalog';
import { createLocalMember, getDate } from '@/test/support/localMember';

import { listRequiredDates } from './requiredDates';

it('loads the days of her program week from before a long pause when she resumes', () => {
  const member = createLocalMember();
  member.applyAction({ type: 'setPaused', isPaused: true }, { day: 1 });
  member.applyAction({ type: 'openDay' }, { day: 30 });
  const resume = { type: 'setPaused', isPaused: false };
  expect(listRequiredDates(member.summary, [resume], catalog.version)).toContain(getDate(0));
});
