/** Work that Today does not need, such as evaluating the Firebase SDK, waits this long after the first draw. */
export const START_UP_DELAY_MS = 1_000;
