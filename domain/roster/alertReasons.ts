/** In order of priority. */
export const ALERT_REASONS = ['newMember', 'inactive', 'missedWorkouts', 'highEffort', 'milestone'] as const;

export type AlertReason = (typeof ALERT_REASONS)[number];

/** The instant of each reason's latest dismissal. Only what happens after it can raise that alert again. */
export type AlertDismissals = Partial<Record<AlertReason, number>>;
