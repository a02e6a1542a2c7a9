import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { IconButton } from '@/components/ui/controls/IconButton';
import { useIsCommunityMember } from '@/hooks/community/useModeration';
import { t } from '@/locales';

/** Opens the invitation form for one connection or for one workout. */
export function InviteButton(params: { otherId: string } | { workoutId: string }) {
  const isForWorkout = 'workoutId' in params;
  if (!useIsCommunityMember()) return null;
  return (
    <IconButton
      icon={isForWorkout ? UserPlus : CalendarPlus}
      label={t(isForWorkout ? 'together.inviteToThis' : 'together.invite')}
      onPress={() => router.push({ pathname: '/invite', params })}
    />
  );
}
