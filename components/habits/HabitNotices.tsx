import Sprout from 'lucide-react-native/icons/sprout';
import Sunrise from 'lucide-react-native/icons/sunrise';

import { Notice } from '@/components/ui/feedback/Notice';
import { isReturningFromAbsence } from '@/domain/habits/absences';
import { findHabitOffer } from '@/domain/habits/insights';
import { findRecoveryHabit } from '@/domain/habits/recovery';
import { getDay } from '@/domain/schedule/dayPlan';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { getTwoMinuteVersion } from './habitText';

export function HabitOfferNotice() {
  const dispatch = useMember((state) => state.dispatch);
  const habit = useMember(({ summary, today, catalog }) => findHabitOffer(summary, today, catalog));
  if (!habit) return null;
  return (
    <Notice
      icon={Sprout}
      accent="done"
      title={t('habits.offerTitle')}
      message={t('habits.offerMessage', { title: habit.title, reason: habit.reason })}
      actions={[
        {
          label: t('habits.offerAccept'),
          onPress: () => dispatch({ type: 'adoptHabit', habitId: habit.id }),
        },
        {
          label: t('habits.offerDecline'),
          onPress: () => dispatch({ type: 'declineHabit', habitId: habit.id }),
        },
      ]}
    />
  );
}

export function WelcomeBackNotice() {
  const catalog = useMember((state) => state.catalog);
  const today = useMember((state) => state.today);
  const dispatch = useMember((state) => state.dispatch);
  const isReturning = useMember(({ summary, firstOpenDate }) =>
    isReturningFromAbsence(summary, firstOpenDate),
  );
  const habitId = useMember(
    ({ member, summary }) => isReturning && findRecoveryHabit(summary, getDay(member, today, catalog))?.id,
  );
  if (!isReturning) return null;
  return (
    <Notice
      icon={Sunrise}
      accent="done"
      title={t('habits.welcomeTitle')}
      message={
        habitId
          ? t('habits.welcomeStep', { version: getTwoMinuteVersion(habitId, catalog) })
          : t('habits.welcomeMessage')
      }
      actions={
        habitId
          ? [
              {
                label: t('habits.welcomeAction'),
                onPress: () => dispatch({ type: 'tickHabit', date: today, habitId, done: true }),
              },
            ]
          : []
      }
    />
  );
}
