/** The account document blocks her tokens, so it must outlive the last of them, which is valid for an hour. */
export const PURGE_DELAY_HOURS = 2;

export const PURGE_INTERVAL_HOURS = 1;

/** The longest time from a deletion to the start of the purge that frees her email address. */
export const MAX_HOURS_UNTIL_PURGE = PURGE_DELAY_HOURS + PURGE_INTERVAL_HOURS;
