import { clsx } from 'clsx';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import type { ColorToken } from '@/constants/colors';
import type { ThreadEvent } from '@/domain/community/threads';
import { useIsCommunityMember } from '@/hooks/community/useModeration';
import { useInvitation } from '@/hooks/together/useInvitations';
import { t } from '@/locales';

import { InvitationCard } from './InvitationCard';

const EVENT_STYLES = {
  cheered: { icon: PartyPopper, color: 'streak', background: 'bg-streakTint' },
  invited: { icon: CalendarPlus, color: 'muted', background: 'bg-surface' },
  accepted: { icon: Check, color: 'done', background: 'bg-doneTint' },
  declined: { icon: X, color: 'muted', background: 'bg-surface' },
  cancelled: { icon: X, color: 'muted', background: 'bg-surface' },
} satisfies Record<ThreadEvent['kind'], { icon: IconComponent; color: ColorToken; background: string }>;

function EventLabel({ kind, text }: { kind: ThreadEvent['kind']; text: string }) {
  const { icon, color, background } = EVENT_STYLES[kind];
  return (
    <View className={clsx('max-w-full flex-row items-center gap-2 rounded-2xl px-3.5 py-2.5', background)}>
      <Icon icon={icon} color={color} />
      <Text variant="label" className="shrink">
        {text}
      </Text>
    </View>
  );
}

function ThreadInvitation({ invitationId, loadingText }: { invitationId: string; loadingText: string }) {
  const invitation = useInvitation(invitationId);
  if (invitation) {
    return (
      <View className="w-full">
        <InvitationCard invitation={invitation} />
      </View>
    );
  }
  return (
    <EventLabel kind="invited" text={invitation === null ? t('together.card.unavailable') : loadingText} />
  );
}

interface ThreadEventMessageProps {
  event: ThreadEvent;
  isOwn: boolean;
  partnerName: string;
}

export function ThreadEventMessage({ event, isOwn, partnerName }: ThreadEventMessageProps) {
  // A member who has become staff still reads her peer threads, without the member state that a card needs.
  const canTrainTogether = useIsCommunityMember();
  const text = t(`together.events.${event.kind}.${isOwn ? 'own' : 'other'}`, { name: partnerName });
  return event.kind === 'invited' && canTrainTogether ? (
    <ThreadInvitation invitationId={event.invitationId} loadingText={text} />
  ) : (
    <EventLabel kind={event.kind} text={text} />
  );
}
