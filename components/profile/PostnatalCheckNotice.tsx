import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import { Notice } from '@/components/ui/feedback/Notice';
import { shouldAskAboutPostnatalCheck } from '@/domain/member/postnatalCheck';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export function PostnatalCheckNotice() {
  const shouldAsk = useMember(({ summary, today }) => shouldAskAboutPostnatalCheck(summary, today));
  if (!shouldAsk) return null;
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
