import { router } from 'expo-router';

import { Avatar } from '@/components/ui/display/Avatar';
import { Tag } from '@/components/ui/display/Tag';
import { ListRow } from '@/components/ui/layout/List';
import { useStaffProfile } from '@/hooks/coach/useStaffProfile';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useMemberStore } from '@/stores/member.store';

export function StaffProfileRow() {
  const account = useMemberStore((view) => view.account);
  const { data: profile } = useStaffProfile(useAuthStore(selectUserId));
  const name = account?.staff?.displayName ?? '';
  return (
    <ListRow
      leading={<Avatar name={name} size={52} />}
      title={name}
      subtitle={account?.email}
      onPress={() => router.push('/coach/profile')}
    >
      {profile?.bio === '' && <Tag accent="primary" label={t('staffProfile.missing')} />}
    </ListRow>
  );
}
