import { useController, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/controls/Button';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { Text } from '@/components/ui/display/Text';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { FormField } from '@/components/ui/fields/FormField';
import { FieldError } from '@/components/ui/fields/TextField';
import type { Message } from '@/domain/community/threads';
import { REPORT_REASONS, type ReportTarget } from '@/domain/moderation/reports';
import { useReportForm } from '@/hooks/community/useModeration';
import { t, translateValidation } from '@/locales';

export interface ReportedPerson {
  id: string;
  displayName: string;
}

interface ReportSheetProps {
  title: string;
  target: ReportTarget;
  /** The text of the reported message. */
  quote?: string;
  onClose: () => void;
}

function ReportSheet({ title, target, quote, onClose }: ReportSheetProps) {
  const { control, submission, isSent } = useReportForm(target);
  const reason = useController({ control, name: 'reason' });
  const note = useWatch({ control, name: 'note' });

  if (isSent) {
    return (
      <Sheet title={t('moderation.sentTitle')} onClose={onClose}>
        <Text role="alert" color="muted">
          {t('moderation.sentMessage')}
        </Text>
        <Button label={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={title}
      hasUnsavedInput={note.trim() !== '' && !submission.isRunning}
      onClose={onClose}
      footer={
        <>
          <FieldError message={translateValidation(reason.fieldState.error?.message)} />
          <ErrorNotice message={submission.errorMessage} />
          <Button label={t('moderation.send')} isLoading={submission.isRunning} onPress={submission.submit} />
        </>
      }
    >
      {quote ? (
        <Text color="muted" numberOfLines={3} className="border-l-2 border-outline pl-3">
          {quote}
        </Text>
      ) : null}
      <ChipGroup
        label={t('moderation.reason')}
        options={REPORT_REASONS}
        selection={reason.field.value}
        getLabel={(option) => t(`moderation.reasons.${option}`)}
        onPress={reason.field.onChange}
      />
      <FormField
        control={control}
        name="note"
        multiline
        label={t('moderation.note')}
        hint={t('moderation.privacy')}
      />
    </Sheet>
  );
}

export function MemberReportSheet({ person, onClose }: { person: ReportedPerson; onClose: () => void }) {
  return (
    <ReportSheet
      title={t('moderation.reportMember', { name: person.displayName })}
      target={{ kind: 'member', memberId: person.id }}
      onClose={onClose}
    />
  );
}

export function MessageReportSheet({ message, onClose }: { message: Message; onClose: () => void }) {
  return (
    <ReportSheet
      title={t('moderation.reportMessage')}
      target={{ kind: 'message', threadId: message.threadId, messageId: message.id }}
      quote={message.body}
      onClose={onClose}
    />
  );
}
