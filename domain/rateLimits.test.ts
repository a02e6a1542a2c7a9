import { countCall } from './rateLimits';

const startedAt = Date.UTC(2027, 0, 6);
const fullWindow = { startedAt, callCount: 60 };

it('starts a window at the first call', () => {
  expect(countCall('sendMessage', undefined, startedAt)).toEqual({ startedAt, callCount: 1 });
});

it('counts the last call within the limit', () => {
  expect(countCall('sendMessage', { startedAt, callCount: 59 }, startedAt + 1)).toEqual(fullWindow);
});

it.each([-5, 59_999])('refuses a call %i ms from the start of a full window', (offsetMs) => {
  expect(countCall('sendMessage', fullWindow, startedAt + offsetMs)).toBeNull();
});

it.each([60_000, -3_600_000])('starts a new window %i ms from the start of a full one', (offsetMs) => {
  expect(countCall('sendMessage', fullWindow, startedAt + offsetMs).callCount).toBe(1);
});
