import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';

import { Notice } from '@/components/ui/feedback/Notice';
import { findOtherPerson } from '@/domain/community/connections';
import type { Message, Thread } from '@/domain/community/threads';
import { t } from '@/locales';
import { selectUserId, useAuthStore } from '@/stores/auth.store';

import { MemberReportSheet, MessageReportSheet, type ReportedPerson } from './ReportSheet';

export type ThreadReportStep =
  { kind: 'selecting' } | { kind: 'member'; person: ReportedPerson } | { kind: 'message'; message: Message };

interface ThreadReportPanelProps {
  thread: Thread;
  step: ThreadReportStep;
  /** Null closes the panel. */
  onStepChange: (step: ThreadReportStep | null) => void;
}

/** Prompts her to select a message or the thread's other party, then shows the report form for it. */
export function ThreadReportPanel({ thread, step, onStepChange }: ThreadReportPanelProps) {
  const userId = useAuthStore(selectUserId);
  const closePanel = () => onStepChange(null);

  if (step.kind === 'member') return <MemberReportSheet person={step.person} onClose={closePanel} />;
  if (step.kind === 'message') return <MessageReportSheet message={step.message} onClose={closePanel} />;

  // A covering coach is not a party to the thread, and can report only its messages.
  const person = thread.memberIds.includes(userId) ? findOtherPerson(thread, userId) : undefined;
  const cancelAction = { label: t('common.cancel'), onPress: closePanel };
  const memberAction = person && {
    label: t('moderation.reportMember', { name: person.displayName }),
    onPress: () => onStepChange({ kind: 'member', person }),
  };
  return (
    <View className="px-4">
      <Notice
        isAlert
        icon={Flag}
        accent="calm"
        message={t('moderation.chooseMessage')}
        actions={memberAction ? [memberAction, cancelAction] : [cancelAction]}
      />
    </View>
  );
}
