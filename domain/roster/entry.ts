import { getAlertPriority, listAlerts } from './alerts';
import { findLastActiveDate } from './inactivity';
import { getSortName, listNamePrefixes } from './nameSearch';
import type { Alert, RosterEntry, RosterStatus } from './types';
import type { Catalog } from '../catalog/catalog';
import { toPerson } from '../community/publicRows';
import { addDays, getDateEndInstant, getLocalDate, GRACE_PERIOD_MS, listDates } from '../dates';
import type { Account, Specialty } from '../member/account';
import { getFirstOpenDate, getToday } from '../member/today';
import type { Summary } from '../member/types';
import { getPregnancyPosition } from '../pregnancy/position';
import { getCurrentStreak } from '../rewards/streak';
import { getDayProfile } from '../schedule/dayProfile';
import { getAdherencePercent } from '../schedule/programOverview';
import { getProgramPosition } from '../schedule/programPosition';

/** An entry whose status does not change for this long is refreshed anyway. */
const MAX_REFRESH_INTERVAL_DAYS = 28;

export interface RosterSource {
  account: Account;
  summary: Summary;
  catalog: Catalog;
}

function getRosterStatus({ account, summary, catalog }: RosterSource, at: number): RosterStatus {
  const moment = { at, utcOffsetMinutes: summary.profile.utcOffsetMinutes };
  const today = getToday(summary, moment);
  const firstOpenDate = getFirstOpenDate(summary, moment);

  function listSpecialtyAlerts(specialty: Specialty): Alert[] {
    if (account.suspendedAt) return [];
    const dismissals = account.alertDismissals[specialty];
    return listAlerts({ summary, catalog, today, firstOpenDate, specialty, dismissals });
  }

  const alerts = {
    trainer: listSpecialtyAlerts('trainer'),
    nutritionist: listSpecialtyAlerts('nutritionist'),
  };
  return {
    streak: getCurrentStreak(summary, firstOpenDate),
    adherencePercent: getAdherencePercent(summary, firstOpenDate, catalog),
    programPosition: getProgramPosition(summary, today),
    pregnancyPosition: getPregnancyPosition(getDayProfile(summary, today)),
    alerts,
    alertPriorities: {
      trainer: getAlertPriority(alerts.trainer, today),
      nutritionist: getAlertPriority(alerts.nutritionist, today),
    },
  };
}

/** When `status` next changes if she sends no action. That is always a midnight of hers or the end of a grace period. */
function getRefreshInstant(source: RosterSource, status: RosterStatus, now: number): number {
  const { utcOffsetMinutes } = source.summary.profile;
  const yesterday = addDays(getLocalDate({ at: now, utcOffsetMinutes }), -1);
  const lastDate = addDays(yesterday, MAX_REFRESH_INTERVAL_DAYS);
  const changeInstant = listDates(yesterday, lastDate)
    .map((date) => getDateEndInstant(date, utcOffsetMinutes))
    .flatMap((midnight) => [midnight, midnight + GRACE_PERIOD_MS])
    .find((at) => at > now && JSON.stringify(getRosterStatus(source, at)) !== JSON.stringify(status));
  return changeInstant ?? getDateEndInstant(lastDate, utcOffsetMinutes);
}

/** Undefined for a deleted account, and for one with no assigned staff. */
export function getRosterEntry(source: RosterSource, now: number): RosterEntry | undefined {
  const { summary, account } = source;
  const { coachId, nutritionistId } = account;
  if (account.deletedAt || (!coachId && !nutritionistId)) return undefined;

  const { displayName, utcOffsetMinutes } = summary.profile;
  const status = getRosterStatus(source, now);
  return {
    ...toPerson(summary.profile),
    ...status,
    coachId,
    nutritionistId,
    sortName: getSortName(displayName),
    namePrefixes: listNamePrefixes(displayName),
    lastActiveDate: findLastActiveDate(summary, summary.scheduledThrough),
    utcOffsetMinutes,
    refreshAt: getRefreshInstant(source, status, now),
  };
}
