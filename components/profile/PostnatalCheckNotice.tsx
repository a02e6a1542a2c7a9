import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { Notice } from '@/components/ui/Notice';
import { countDaysBetween } from '@/domain/dates';
import { useMember } from '@/hooks/useMember';
import { t } from '@/locales';

const ASK_AFTER_DAYS = 28;

export function PostnatalCheckNotice() {
  const { summary, profile, today } = useMember();
  const isAwaitingCheck = profile.pregnancyStatus === 'postnatal' && !profile.hasHadPostnatalCheck;
  if (!isAwaitingCheck || countDaysBetween(summary.enrollment.startDate, today) < ASK_AFTER_DAYS) return null;
  return (
    <Notice
      icon={Stethoscope}
      accent="calm"
      title={t('today.postnatalCheckTitle')}
      message={t('today.postnatalCheckMessage')}
      actions={[
        { label: t('today.postnatalCheckAction'), onPress: () => router.push('/settings/pregnancy') },
      ]}
    />
  );
}
