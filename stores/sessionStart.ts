import { getSessionStart } from '@/domain/activity/lateActivity';
import type { Moment } from '@/domain/dates';

import { getMemberMoment, useMemberStore } from './member.store';

let isFinishingYesterday = false;

export function setFinishingYesterday(isFinishing: boolean): void {
  isFinishingYesterday = isFinishing;
}

/** The moment that dates a workout, master class or meditation that she starts now. */
export function getSessionStartMoment(contentId: string): Moment {
  const { member } = useMemberStore.getState();
  const now = getMemberMoment();
  return member ? getSessionStart(member, { contentId, isFinishingYesterday }, now) : now;
}
