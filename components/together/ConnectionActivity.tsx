import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { ErrorNotice } from '@/components/ui/feedback/States';
import type { Contact } from '@/hooks/community/useCommunity';
import { useCheer } from '@/hooks/together/useConnectionActivity';
import { t } from '@/locales';

import { SharedWeekCard } from './SharedWeekCard';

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
        <Button
          variant="tinted"
          size="compact"
          className="grow basis-36"
          icon={cheer.canSend ? PartyPopper : Check}
          label={t(cheer.canSend ? 'together.cheer' : 'together.cheered')}
          isLoading={cheer.isRunning}
          isDisabled={!cheer.canSend}
          onPress={() => cheer.run()}
        />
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
