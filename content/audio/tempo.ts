/** Video segments start on whole seconds, and at this tempo every whole second is on a beat. */
export const UPBEAT_BEATS_PER_MINUTE = 120;
