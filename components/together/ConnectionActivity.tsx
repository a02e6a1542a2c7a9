import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { Icon } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { ErrorNotice } from '@/components/ui/feedback/States';
import type { Contact } from '@/hooks/community/useCommunity';
import { useCheer } from '@/hooks/together/useConnectionActivity';
import { t } from '@/locales';

import { SharedWeekCard } from './SharedWeekCard';

function CheerSentStatus() {
  return (
    <View
      role="status"
      className="min-h-11 grow basis-36 flex-row items-center justify-center gap-2 rounded-xl bg-doneTint px-2"
    >
      <Icon icon={Check} color="done" size={16} />
      <Text variant="label" color="done" className="shrink">
        {t('together.cheered')}
      </Text>
    </View>
  );
}

/** A connection's week, with the buttons that cheer and invite her. `onNavigate` runs before another screen opens. */
export function ConnectionActivity({ contact, onNavigate }: { contact: Contact; onNavigate: () => void }) {
  const cheer = useCheer(contact);

  function openInvitationForm(): void {
    onNavigate();
    router.push({ pathname: '/invite', params: { otherId: contact.id } });
  }

  return (
    <>
      <SharedWeekCard contact={contact} />
      <ErrorNotice message={cheer.errorMessage} />
      <View className="flex-row flex-wrap gap-2">
        {cheer.canSend ? (
          <Button
            variant="tinted"
            size="compact"
            className="grow basis-36"
            icon={PartyPopper}
            label={t('together.cheer')}
            isLoading={cheer.isRunning}
            onPress={() => cheer.run()}
          />
        ) : (
          <CheerSentStatus />
        )}
        <Button
          variant="tinted"
          size="compact"
          className="grow"
          icon={CalendarPlus}
          label={t('together.invite')}
          onPress={openInvitationForm}
        />
      </View>
    </>
  );
}
