import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { RemoteContent } from '@/components/shell/RemoteContent';
import { NoteDraftRow, NoteRow } from '@/components/staffNotes/NoteRow';
import { NoteSheet } from '@/components/staffNotes/NoteSheet';
import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { EmptyState } from '@/components/ui/feedback/States';
import { CardList } from '@/components/ui/layout/CardList';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { findById } from '@/domain/collections';
import { useCoachedMember } from '@/hooks/coach/useCoaching';
import { useNoteDrafts, useStaffNotes } from '@/hooks/coach/useStaffNotes';
import { t } from '@/locales';
import type { NoteDraft } from '@/stores/noteDrafts.store';

/** Drafts are listed whatever the state of the subscription, so they stay readable offline and without access. */
export default function StaffNotesScreen() {
  const { id: memberId } = useLocalSearchParams<{ id: string }>();
  const memberName = useCoachedMember(memberId).data?.profile.displayName;
  const remote = useStaffNotes(memberId);
  const [openDraft, setOpenDraft] = useState<NoteDraft>();
  const drafts = useNoteDrafts(memberId).filter(({ id }) => id !== openDraft?.id);
  const notes = remote.data ?? [];

  const header = remote.isAccessDenied ? (
    <EmptyState icon={Lock} title={t('staffNotes.closedTitle')} message={t('staffNotes.closedMessage')} />
  ) : (
    <View className="pb-4">
      <Notice icon={Lock} accent="calm" message={t('staffNotes.privacy')} />
      <RemoteContent remote={remote}>{() => null}</RemoteContent>
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('staffNotes.title')} subtitle={memberName} />}
      footer={
        !remote.isAccessDenied && (
          <Button
            icon={Plus}
            label={t('staffNotes.add')}
            onPress={() => setOpenDraft({ memberId, id: randomUUID(), body: '' })}
          />
        )
      }
    >
      <CardList
        header={header}
        items={[...drafts, ...notes.filter(({ id }) => !findById(drafts, id))]}
        getKey={({ id }) => id}
        renderRow={(item) => {
          const openEditor = () => setOpenDraft({ memberId, id: item.id, body: item.body });
          return 'author' in item ? (
            <NoteRow memberId={memberId} note={item} onEdit={openEditor} />
          ) : (
            <NoteDraftRow draft={item} onEdit={openEditor} />
          );
        }}
        onEndReached={remote.loadMore}
        emptyState={
          remote.data ? (
            <EmptyState
              icon={NotebookPen}
              title={t('staffNotes.emptyTitle')}
              message={t('staffNotes.emptyMessage')}
            />
          ) : null
        }
      />
      {openDraft && (
        <NoteSheet
          initialDraft={openDraft}
          savedBody={findById(notes, openDraft.id)?.body ?? ''}
          // A save can finish after she has closed its sheet and opened another.
          onClose={() => setOpenDraft((current) => (current === openDraft ? undefined : current))}
        />
      )}
    </Screen>
  );
}
