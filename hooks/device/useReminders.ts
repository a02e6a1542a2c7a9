import { parseISO } from 'date-fns/parseISO';
import { useEffect } from 'react';

import { hasRemindersOn, MAX_REMINDERS, planReminders, type PlannedReminder } from '@/domain/reminders';
import type { Invitation } from '@/domain/together/invitations';
import { getDeviceMoment } from '@/lib/deviceClock';
import { t } from '@/locales';
import { useDeviceStore } from '@/stores/device.store';
import {
  registerForReminders,
  replaceReminders,
  useRemindersStore,
  type ScheduledReminder,
} from '@/stores/reminders.store';

import { useMember } from '../member/useMember';
import { useUnstartedInvitations } from '../together/useInvitations';

function toScheduledReminder({ kind, date, time, items, goalKind }: PlannedReminder): ScheduledReminder {
  const onlyItem = items.length === 1 ? items[0] : undefined;
  return {
    at: parseISO(`${date}T${time}`).getTime(),
    title: goalKind ? t(`reminders.habitTitle.${goalKind}`) : t('reminders.workoutTitle'),
    body: items.map((item) => item.title).join(', '),
    path: onlyItem ? `/${kind}s/${onlyItem.refId}` : '/',
  };
}

function listInvitationReminders(invitations: Invitation[], now: number): ScheduledReminder[] {
  return invitations
    .filter(({ state, startsAt }) => state === 'accepted' && startsAt > now)
    .map(({ startsAt }) => ({
      at: startsAt,
      title: t('together.reminder.title'),
      body: t('together.reminder.body'),
      path: '/',
    }));
}

/** Keeps this device's reminders in step with her plan and her accepted invitations. */
export function useReminders(): void {
  const member = useMember((state) => state.member);
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const invitations = useUnstartedInvitations();
  const utcOffsetMinutes = useDeviceStore((device) => device.utcOffsetMinutes);
  const isForeground = useDeviceStore((device) => device.isForeground);
  const permission = useRemindersStore((state) => state.permission);
  const isEnabled = useMember(({ summary }) => hasRemindersOn(summary, today));
  const shouldCheckPermission = isEnabled || permission === 'denied';

  useEffect(() => {
    // She can change the permission in the system's settings whenever the app is in the background.
    if (shouldCheckPermission && isForeground) void registerForReminders();
  }, [shouldCheckPermission, isForeground]);

  useEffect(() => {
    if (permission === 'denied') replaceReminders([]);
    if (isEnabled && permission !== 'granted') return;
    const now = getDeviceMoment(Date.now(), member.summary.profile.timezone);
    const reminders = [
      ...(member.summary.profile.classRemindersOn ? listInvitationReminders(invitations, now.at) : []),
      ...planReminders(member, now, catalog).map(toScheduledReminder),
    ];
    replaceReminders(reminders.slice(0, MAX_REMINDERS));
  }, [member, invitations, catalog, today, utcOffsetMinutes, isEnabled, permission]);
}
