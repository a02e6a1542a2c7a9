import { signUpSchema } from './credentials';

const values = { displayName: 'Zoë', email: 'zoe@example.com', password: ' eight char ' };

it.each([' Zoe@Example.COM ', '\u00A0zoe@example.com\u200B', 'ｚｏｅ＠example.com'])(
  'reads the email %j as the clean one',
  (email) => {
    expect(signUpSchema.parse({ ...values, email }).email).toBe('zoe@example.com');
  },
);

it.each([
  ['  Mary   Anne ', 'Mary Anne'],
  ['Zoe\u0308', 'Zoë'],
  ['李娜', '李娜'],
  ['Zoë \uD83D', 'Zoë'],
  ['فاطمة', 'فاطمة'],
  ['<b>O’Neil</b>', '<b>O’Neil</b>'],
  ['🌸'.repeat(30), '🌸'.repeat(30)],
])('reads the name %j as %j', (displayName, expected) => {
  expect(signUpSchema.parse({ ...values, displayName }).displayName).toBe(expected);
});

it.each([' Z ', '\u200B\u200B', 'a'.repeat(31)])('rejects the name %j', (displayName) => {
  expect(signUpSchema.safeParse({ ...values, displayName }).error.issues[0].message).toBe('nameLength');
});

it('keeps a password exactly as typed', () => {
  expect(signUpSchema.parse(values).password).toBe(' eight char ');
});
