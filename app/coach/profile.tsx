import { StaffProfileForm } from '@/components/coach/StaffProfileForm';
import { RemoteContent } from '@/components/shell/RemoteContent';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { useStaffProfile } from '@/hooks/coach/useStaffProfile';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';

export default function StaffProfileScreen() {
  const remote = useStaffProfile(useAuthStore(selectUserId));
  if (remote.data) return <StaffProfileForm profile={remote.data} />;
  return (
    <Screen header={<ScreenHeader title={t('staffProfile.title')} />}>
      <RemoteContent remote={remote}>{() => null}</RemoteContent>
    </Screen>
  );
}
