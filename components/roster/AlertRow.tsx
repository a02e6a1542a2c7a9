import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { PersonAvatar } from '@/components/photos/PersonAvatar';
import { describePregnancyPosition } from '@/components/pregnancy/stageText';
import { formatProgramPosition } from '@/components/program/programText';
import { IconButton } from '@/components/ui/controls/IconButton';
import { FieldError } from '@/components/ui/fields/TextField';
import { ListRow } from '@/components/ui/layout/List';
import { getCoachThreadId } from '@/domain/community/threads';
import type { RosterRow } from '@/domain/roster/types';
import { useDismissAlerts, useSpecialty } from '@/hooks/coach/useRoster';
import { useDraft } from '@/hooks/community/useConversation';
import { useUnsentMessages } from '@/hooks/community/useUnsentMessages';
import { t } from '@/locales';
import { joinDetails } from '@/locales/format';

import { AlertTags } from './AlertTags';
import { getSuggestedMessage } from './rosterText';

function useHasUnsentText(threadId: string): boolean {
  const draft = useDraft(threadId, '');
  const hasUnsentMessage = useUnsentMessages().some((message) => message.threadId === threadId);
  return draft.text.trim() !== '' || hasUnsentMessage;
}

export function AlertRow({ member }: { member: RosterRow }) {
  const specialty = useSpecialty();
  const dismissal = useDismissAlerts();
  const threadId = getCoachThreadId(member.id, specialty);
  const hasUnsentText = useHasUnsentText(threadId);
  const alerts = member.alerts[specialty];

  function openThread(): void {
    const [firstAlert] = alerts;
    const prefill =
      firstAlert && !hasUnsentText ? getSuggestedMessage(firstAlert, member.displayName) : undefined;
    router.push({ pathname: '/messages/[threadId]', params: { threadId, prefill } });
  }

  return (
    <>
      <ListRow
        leading={<PersonAvatar person={member} size={44} />}
        title={member.displayName}
        subtitle={joinDetails(
          formatProgramPosition(member.programPosition),
          describePregnancyPosition(member.pregnancyPosition),
        )}
        onPress={openThread}
        trailing={
          <IconButton
            icon={X}
            color="muted"
            label={t('roster.dismiss', { name: member.displayName })}
            isDisabled={dismissal.isRunning}
            onPress={() =>
              dismissal.run({ memberId: member.id, reasons: alerts.map(({ reason }) => reason) })
            }
          />
        }
      >
        <AlertTags entry={member} specialty={specialty} />
      </ListRow>
      {dismissal.errorMessage !== undefined && (
        <View className="px-4 pb-3">
          <FieldError message={dismissal.errorMessage} />
        </View>
      )}
    </>
  );
}
