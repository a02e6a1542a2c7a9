import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import { ConfirmSheet } from '@/components/ui/feedback/ConfirmSheet';
import { FieldError } from '@/components/ui/fields/TextField';
import type { StaffNote } from '@/domain/staff/notes';
import { useNoteDeletion } from '@/hooks/coach/useStaffNotes';
import { t } from '@/locales';
import { formatInstant, joinDetails } from '@/locales/format';
import { selectUserId, useAuthStore } from '@/stores/auth.store';
import { removeNoteDraft, type NoteDraft } from '@/stores/noteDrafts.store';

interface NoteLayoutProps {
  body: string;
  status: ReactNode;
  errorMessage?: string;
  /** The controls beside `status`. */
  children: ReactNode;
}

function NoteLayout({ body, status, errorMessage, children }: NoteLayoutProps) {
  return (
    <View className="gap-1 px-4 pb-1 pt-3">
      <Text selectable>{body}</Text>
      <FieldError message={errorMessage} />
      <View className="-mr-3 min-h-11 flex-row items-center">
        <View className="flex-1">{status}</View>
        {children}
      </View>
    </View>
  );
}

export function NoteRow({
  memberId,
  note,
  onEdit,
}: {
  memberId: string;
  note: StaffNote;
  onEdit: () => void;
}) {
  const { id, author, body, createdAt, editedAt } = note;
  const isOwn = useAuthStore(selectUserId) === author.id;
  const deletion = useNoteDeletion({ memberId, id });
  const [isConfirming, setIsConfirming] = useState(false);
  const caption = joinDetails(
    isOwn
      ? t('staffNotes.ownAuthor')
      : t(`staffNotes.author.${author.specialty}`, { name: author.displayName }),
    formatInstant(createdAt, 'withYear'),
    editedAt !== null && t('staffNotes.edited'),
  );

  return (
    <NoteLayout
      body={body}
      errorMessage={deletion.errorMessage}
      status={
        <Text variant="caption" color="muted">
          {caption}
        </Text>
      }
    >
      {isOwn && (
        <>
          <IconButton
            icon={Pencil}
            color="muted"
            label={t('staffNotes.edit')}
            isDisabled={deletion.isRunning}
            onPress={onEdit}
          />
          <IconButton
            icon={Trash2}
            color="muted"
            label={t('staffNotes.delete.label')}
            isDisabled={deletion.isRunning}
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('staffNotes.delete.title')}
          message={t('staffNotes.delete.message')}
          confirmLabel={t('staffNotes.delete.confirm')}
          onConfirm={deletion.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </NoteLayout>
  );
}

export function NoteDraftRow({ draft, onEdit }: { draft: NoteDraft; onEdit: () => void }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <NoteLayout body={draft.body} status={<Tag accent="streak" label={t('staffNotes.draft.tag')} />}>
      <IconButton icon={Pencil} color="muted" label={t('staffNotes.draft.edit')} onPress={onEdit} />
      <IconButton
        icon={Trash2}
        color="muted"
        label={t('staffNotes.draft.discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('common.discardTitle')}
          message={t('common.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={() => removeNoteDraft(draft.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </NoteLayout>
  );
}
