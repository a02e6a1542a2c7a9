import { createLocalMember, getDate } from '@/test/support/localMember';

import { shouldAskAboutPostnatalCheck } from './postnatalCheck';

it.each([
  [27, false, false],
  [28, false, true],
  [28, true, false],
])('on day %d with hasHadPostnatalCheck %s, asking is %s', (day, hasHadPostnatalCheck, expected) => {
  const { summary } = createLocalMember({ pregnancyStatus: 'postnatal', hasHadPostnatalCheck });
  expect(shouldAskAboutPostnatalCheck(summary, getDate(day))).toBe(expected);
});
