/**
 * Returns the time in epoch milliseconds. `callerId` is the signed-in user of a callable, or null in a
 * scheduled function.
 */
export type Clock = (callerId: string | null) => Promise<number>;
