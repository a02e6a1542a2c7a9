import { createRetryingTask } from './retryingTask';

const error = new Error('The request timed out');

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

it('logs the error of a failed run', async () => {
  await createRetryingTask(() => Promise.reject(error)).trigger();
  expect(console.warn).toHaveBeenCalledWith(expect.any(String), error);
});

it('retries until a run succeeds', async () => {
  const runTask = jest.fn().mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  await createRetryingTask(runTask).trigger();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(runTask).toHaveBeenCalledTimes(3);
});
