import { useState } from 'react';

import { Notice } from '@/components/ui/feedback/Notice';
import { findById } from '@/domain/collections';
import type { DateKey } from '@/domain/dates';
import { findPeriodOn, isDateInPeriod, listEditablePeriods, listPeriodsOn } from '@/domain/periods/periods';
import type { Period } from '@/domain/periods/types';
import { getCurrentStreak } from '@/domain/rewards/streak';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate, joinDetails } from '@/locales/format';

import { PERIOD_ICONS } from './periodIcons';
import { PeriodSheet } from './PeriodSheet';

function describeEnd({ toDate }: Period, today: DateKey): string {
  if (toDate === null) return t('periods.notices.endsOnResume');
  if (toDate === today) return t('periods.notices.endsToday');
  return t('periods.notices.endsAfter', { date: formatDate(toDate, 'long') });
}

function EditablePeriodNotice({ period }: { period: Period }) {
  const { kind } = period;
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const isRunning = isDateInPeriod(period, today);
  const isKeepingStreak = useMember(
    ({ summary, firstOpenDate }) =>
      kind === 'pause' && isRunning && getCurrentStreak(summary, firstOpenDate) > 0,
  );
  // Two devices, or she and her coach, can each have added the same dates.
  const runningIds = useMember(({ summary }) =>
    listPeriodsOn(summary, today).flatMap((running) => (running.kind === kind ? running.id : [])),
  );
  const [isEditing, setIsEditing] = useState(false);

  const endAction = {
    label: t(`periods.notices.end.${kind}`),
    onPress: () => runningIds.forEach((periodId) => dispatch({ type: 'cancelPeriod', periodId })),
  };
  const changeAction = { label: t('periods.change'), onPress: () => setIsEditing(true) };
  const title = t(kind === 'pause' && isRunning ? 'periods.notices.pausedTitle' : `periods.states.${kind}`);
  return (
    <>
      <Notice
        icon={PERIOD_ICONS[kind]}
        accent="calm"
        title={joinDetails(title, period.isByCoach && t('periods.member.setByCoach'))}
        message={`${t(`periods.notices.${isKeepingStreak ? 'pauseWithStreak' : kind}`)} ${describeEnd(period, today)}`}
        actions={isRunning ? [endAction, changeAction] : [changeAction]}
      />
      {isEditing && <PeriodSheet period={period} onClose={() => setIsEditing(false)} />}
    </>
  );
}

/** Explains a day of `period`. Until that has ended, she can end or change it here. */
export function PeriodNotice({ period: { id, kind } }: { period: Period }) {
  const editable = useMember(({ summary, today }) => findById(listEditablePeriods(summary, today), id));
  if (editable?.kind === kind) return <EditablePeriodNotice period={editable} />;
  return (
    <Notice
      icon={PERIOD_ICONS[kind]}
      accent="calm"
      title={t(`periods.states.${kind}`)}
      message={t(`periods.notices.${kind}`)}
    />
  );
}

export function DatePeriodNotice({ date }: { date: DateKey }) {
  const period = useMember(({ summary }) => findPeriodOn(summary, date));
  return period && <PeriodNotice period={period} />;
}
