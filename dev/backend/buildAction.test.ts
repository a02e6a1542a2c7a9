import { buildAction, parseZonedTime } from './buildAction';

it('parses a wall-clock time in the given zone', () => {
  expect(parseZonedTime('2027-01-08T07:30', 'Pacific/Auckland')).toBe(Date.parse('2027-01-07T18:30Z'));
});

it.each([
  ['2027-03-14T06:59Z', -300],
  ['2027-03-14T07:00Z', -240],
])('gives an action at %s in New York an offset of %d minutes', (instant, expectedOffset) => {
  const action = buildAction({}, { at: Date.parse(instant), zone: 'America/New_York' });
  expect(action.utcOffsetMinutes).toBe(expectedOffset);
});
