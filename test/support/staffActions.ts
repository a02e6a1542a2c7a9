export const STAFF_AUTHORS = {
  trainer: { id: 'trainer', displayName: 'Test Coach', specialty: 'trainer' },
  nutritionist: { id: 'nutritionist', displayName: 'Test Nutritionist', specialty: 'nutritionist' },
};

/** Applies `payload` to a local `member` as `adjustPlan` does for her staff of `specialty`. */
export function applyStaffAction(member, payload, { specialty = 'trainer', ...moment } = {}) {
  member.applyAction({ ...payload, staffAuthor: STAFF_AUTHORS[specialty] }, { ...moment, actor: 'coach' });
}

export function adjustTraining(member, settings, { keepsProgram = true, ...options } = {}) {
  applyStaffAction(member, { type: 'adjustTraining', settings, keepsProgram }, options);
}
