import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { IconSquare } from '@/components/ui/display/Icon';
import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import { Card } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/List';
import { useLatestStaffNote, useNoteDrafts } from '@/hooks/coach/useStaffNotes';
import { t } from '@/locales';

/** Opens the member's notes, and previews the latest. */
export function NotesLink({ memberId }: { memberId: string }) {
  const latestNote = useLatestStaffNote(memberId);
  const hasDraft = useNoteDrafts(memberId).length > 0;
  return (
    <Card>
      <ListRow
        leading={<IconSquare icon={NotebookPen} accent="calm" />}
        title={t('staffNotes.title')}
        onPress={() => router.push(`/coach/members/${memberId}/notes`)}
      >
        {latestNote && (
          <Text variant="small" color="muted" numberOfLines={3}>
            {latestNote.body}
          </Text>
        )}
        {hasDraft && <Tag accent="streak" label={t('staffNotes.draft.tag')} />}
      </ListRow>
    </Card>
  );
}
