import { router } from 'expo-router';
import { View } from 'react-native';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/List';
import { WorkoutRow } from '@/components/workouts/WorkoutRow';
import { describeWorkoutNeeds } from '@/components/workouts/workoutText';
import type { Workout } from '@/domain/catalog/schema';
import { isStyleHidden } from '@/domain/pregnancy/gentlePlan';
import type { Invitation } from '@/domain/together/invitations';
import { getInvitationStatus } from '@/domain/together/invitationStatus';
import { useMember } from '@/hooks/member/useMember';
import { useHasSessionOverlap, usePresenceStatus } from '@/hooks/together/useWorkoutPresence';
import { t } from '@/locales';
import { formatInstant } from '@/locales/format';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';

import { InvitationActions } from './InvitationActions';
import { describeInvitationParties, describeStartTime, getInvitationPartner } from './invitationText';

/** The workout with the viewer's own warnings. */
function InvitedWorkoutRow({ workout, startsAt }: { workout: Workout; startsAt: number }) {
  const isHidden = useMember(({ summary }) => isStyleHidden(workout.style, summary));
  const openDetail = () => router.push(`/workouts/${workout.id}`);
  return isHidden ? (
    <ListRow
      title={t('pregnancy.hiddenWorkoutTitle')}
      subtitle={t('together.card.hiddenWorkout')}
      onPress={openDetail}
    />
  ) : (
    <WorkoutRow
      workout={workout}
      date={formatInstant(startsAt, 'dateKey')}
      subtitle={describeWorkoutNeeds(workout)}
      onPress={openDetail}
    />
  );
}

export default function InvitationCardView({ invitation }: { invitation: Invitation }) {
  const userId = useAuthStore(selectUserId);
  // Undefined until this device has a catalogue as new as the sender's.
  const workout = useMember(({ catalog }) => catalog.workouts.find(invitation.workoutId));
  const startTime = useDeviceStore((device) => describeStartTime(invitation.startsAt, device));
  const title = describeInvitationParties(invitation, userId);
  const partner = getInvitationPartner(invitation, userId);
  const ownStatus = usePresenceStatus(invitation.id, userId);
  const partnerStatus = usePresenceStatus(invitation.id, partner.id);
  const hasOverlapped = useHasSessionOverlap(invitation.id);
  const status = useDeviceStore(({ at }) =>
    getInvitationStatus(invitation, { userId, ownStatus, partnerStatus, hasOverlapped }, at),
  );

  return (
    <Card role="group" aria-label={title}>
      <View className="flex-row items-center gap-3 border-b border-border px-4 py-3">
        <PersonAvatar person={partner} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong">{title}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="small" color="muted">
              {startTime}
            </Text>
            {status && (
              <Tag
                accent={status === 'together' ? 'done' : undefined}
                label={t(`together.card.status.${status}`, { name: partner.name })}
              />
            )}
          </View>
        </View>
      </View>
      {workout && <InvitedWorkoutRow workout={workout} startsAt={invitation.startsAt} />}
      {workout && ownStatus !== 'finished' && <InvitationActions invitation={invitation} workout={workout} />}
    </Card>
  );
}
