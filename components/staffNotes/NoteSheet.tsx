import { useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { ErrorNotice } from '@/components/ui/feedback/States';
import { TextField } from '@/components/ui/fields/TextField';
import { staffNoteBodySchema } from '@/domain/staff/notes';
import { useAsyncTask } from '@/hooks/data/useAsyncTask';
import { t, translateValidation } from '@/locales';
import { removeNoteDraft, storeNoteDraft, submitNoteDraft, type NoteDraft } from '@/stores/noteDrafts.store';

interface NoteSheetProps {
  initialDraft: NoteDraft;
  /** The note's text on the server, or empty for a new note. */
  savedBody: string;
  onClose: () => void;
}

/** Each change is stored on the device as a draft, so closing needs no confirmation. */
export function NoteSheet({ initialDraft, savedBody, onClose }: NoteSheetProps) {
  const [draft, setDraft] = useState(initialDraft);
  const isBlank = draft.body.trim() === '';
  const { error } = staffNoteBodySchema.safeParse(draft.body);
  const saveTask = useAsyncTask(async () => {
    await submitNoteDraft(draft);
    onClose();
  });

  function handleChange(body: string): void {
    setDraft({ ...draft, body });
    saveTask.clearError();
    if (body.trim() === '' || body === savedBody) removeNoteDraft(draft.id);
    else storeNoteDraft({ ...draft, body });
  }

  return (
    <Sheet
      title={t(initialDraft.body ? 'staffNotes.edit' : 'staffNotes.add')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice message={saveTask.errorMessage} />
          <Button
            label={t('staffNotes.save')}
            isDisabled={error !== undefined}
            isLoading={saveTask.isRunning}
            onPress={saveTask.run}
          />
        </>
      }
    >
      <TextField
        autoFocus
        isLabelHidden
        multiline
        scrollEnabled
        label={t('staffNotes.field')}
        hint={t('staffNotes.privacy')}
        value={draft.body}
        onChangeText={handleChange}
        error={isBlank ? undefined : translateValidation(error?.issues[0]?.message)}
        style={{ height: 144, textAlignVertical: 'top' }}
      />
    </Sheet>
  );
}
