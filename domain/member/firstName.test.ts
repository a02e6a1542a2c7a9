import { getFirstName } from './firstName';

it.each([
  ['Maya Okafor', 'Maya'],
  ['Zoë', 'Zoë'],
  ['Anne-Marie du Pont', 'Anne-Marie'],
  ['Dr. Priya Shah', 'Priya'],
  ['Drew Lane', 'Drew'],
  ['Maya, PhD', 'Maya'],
  ['J. Smith', 'J. Smith'],
  ['王芳', '王芳'],
])('the first name of %s is %s', (displayName, firstName) => {
  expect(getFirstName(displayName)).toBe(firstName);
});
