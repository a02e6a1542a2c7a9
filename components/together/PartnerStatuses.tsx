import { clsx } from 'clsx';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { Icon } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { selectInvitationPerPartner, type Invitation } from '@/domain/together/invitations';
import { getShownStatus } from '@/domain/together/presence';
import { usePresenceStatus, useSessionInvitations } from '@/hooks/together/useWorkoutPresence';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { useDeviceStore } from '@/stores/device.store';

import { getInvitationPartner } from './invitationText';

function PartnerStatusRow({ invitation }: { invitation: Invitation }) {
  const partner = getInvitationPartner(invitation, useAuthStore(selectUserId));
  const isOnline = useDeviceStore((device) => device.isOnline);
  const status = getShownStatus(usePresenceStatus(invitation.id, partner.id), isOnline);
  const isHighlighted = status === 'training' || status === 'finished';

  return (
    <View
      role="status"
      aria-live="polite"
      className={clsx(
        'max-w-full grow flex-row items-center gap-2 rounded-2xl py-0.5 pl-0.5 pr-3',
        isHighlighted ? 'bg-doneTint' : 'bg-surface',
      )}
    >
      <View className="rounded-full border border-card">
        <PersonAvatar person={partner} size={26} />
      </View>
      <Text variant="label" color={isHighlighted ? 'done' : 'muted'} className="shrink grow">
        {t(`together.partner.${status}`, { name: partner.name })}
      </Text>
      {isHighlighted && <Icon icon={status === 'finished' ? Check : Activity} color="done" size={18} />}
    </View>
  );
}

/** The live status of each partner in the workout in progress. Memoised, since a player renders on every tick. */
export const PartnerStatuses = memo(function PartnerStatuses() {
  const userId = useAuthStore(selectUserId);
  const invitations = selectInvitationPerPartner(useSessionInvitations(), userId);
  if (invitations.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1 px-4 pb-1">
      {invitations.map((invitation) => (
        <PartnerStatusRow key={invitation.id} invitation={invitation} />
      ))}
    </View>
  );
});
