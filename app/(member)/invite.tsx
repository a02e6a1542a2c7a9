import { useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';

import { RemoteContent } from '@/components/shell/RemoteContent';
import { InvitationForm } from '@/components/together/InvitationForm';
import { EmptyState } from '@/components/ui/feedback/States';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { listWorkoutOptions } from '@/domain/together/workoutOptions';
import { useContacts } from '@/hooks/community/useCommunity';
import { useMember } from '@/hooks/member/useMember';
import { useReturnToTab } from '@/hooks/navigation/useReturnToTab';
import { t } from '@/locales';

/** `otherId` or `workoutId` fixes that choice. */
export default function InviteScreen() {
  const { otherId, workoutId } = useLocalSearchParams<{ otherId?: string; workoutId?: string }>();
  const returnToTab = useReturnToTab();
  const contacts = useContacts();
  const invitees = contacts.data?.filter(
    ({ id, status }) => status === 'connected' && (otherId === undefined || id === otherId),
  );
  const workouts = useMember(({ member, today, catalog }) => {
    const chosenWorkout = workoutId ? catalog.workouts.find(workoutId) : undefined;
    return chosenWorkout ? [chosenWorkout] : listWorkoutOptions(member, today, catalog);
  });

  if (invitees?.length) return <InvitationForm contacts={invitees} workouts={workouts} />;
  return (
    <Screen header={<ScreenHeader title={t('together.form.title')} />}>
      <RemoteContent remote={contacts}>
        {() => (
          <EmptyState
            icon={Users}
            title={t(otherId ? 'common.errors.memberUnavailable' : 'together.form.noConnections')}
            message={t('together.form.noConnectionsMessage')}
            action={{
              label: t('together.form.openCommunity'),
              onPress: () => returnToTab('/community'),
            }}
          />
        )}
      </RemoteContent>
    </Screen>
  );
}
