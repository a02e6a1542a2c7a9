import { router } from 'expo-router';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';

import { Notice } from '@/components/ui/feedback/Notice';
import { PLACEHOLDER_NAME } from '@/domain/moderation/publicName';
import { useIsSuspended } from '@/hooks/community/useModeration';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { SuspensionNotice } from './SuspensionNotice';

/** Tells her that she is suspended, or that her name has been replaced by the placeholder. */
export function ModerationNotice() {
  const isSuspended = useIsSuspended();
  const hasPlaceholderName = useMember(({ profile }) => profile.displayName === PLACEHOLDER_NAME);

  if (isSuspended) return <SuspensionNotice />;
  if (!hasPlaceholderName) return null;
  return (
    <Notice
      icon={UserRoundPen}
      accent="streak"
      message={t('moderation.nameReplaced', { name: PLACEHOLDER_NAME })}
      actions={[{ label: t('moderation.chooseName'), onPress: () => router.push('/settings/profile') }]}
    />
  );
}
