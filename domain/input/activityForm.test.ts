import { correctionFormSchema, estimateActivityStart } from './activityForm';

it.each([
  ['45', 45],
  [' 45 min ', 45],
  ['45mins', 45],
  ['４５', 45],
  ['٤٥', 45],
  ['44,6', 45],
  ['1.5 h', 90],
  ['1½ hours', 90],
  ['1h 15', 75],
  ['1 hour 15 minutes', 75],
  ['720', 720],
])('reads %j as %d minutes', (minutes, expected) => {
  expect(correctionFormSchema.parse({ minutes }).minutes).toBe(expected);
});

it.each([
  ['', 'minutesInvalid'],
  ['1:30', 'minutesInvalid'],
  ['1h 1/2', 'minutesInvalid'],
  ['-5', 'minutesInvalid'],
  ['5 km', 'minutesInvalid'],
  ['0', 'minutesRange'],
  ['721', 'minutesRange'],
])('rejects %j with %s', (minutes, expectedMessage) => {
  expect(correctionFormSchema.safeParse({ minutes }).error.issues[0].message).toBe(expectedMessage);
});

it.each([
  ['45', '12:00', '11:15'],
  ['1h 30', '12:00', '10:30'],
  ['', '12:00', '11:30'],
  ['45', '00:10', '00:00'],
])('estimates that %j minutes ending at %s start at %s', (minutesText, endTime, expectedTime) => {
  const toInstant = (time) => Date.parse(`2027-01-04T${time}Z`);
  expect(estimateActivityStart(minutesText, toInstant(endTime), toInstant('00:00'))).toBe(
    toInstant(expectedTime),
  );
});
