import { getDate } from './localMember';

/** The days count from the day that a local member joined. A null `toDay` gives no end date. */
export function buildSavePeriod(kind, fromDay, toDay, periodId = kind) {
  const toDate = toDay === null ? null : getDate(toDay);
  return { type: 'savePeriod', periodId, settings: { kind, fromDate: getDate(fromDay), toDate } };
}

export const buildCancelPeriod = (periodId) => ({ type: 'cancelPeriod', periodId });
