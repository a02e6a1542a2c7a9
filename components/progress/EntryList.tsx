import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Ruler from 'lucide-react-native/icons/ruler';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components/photos/Photo';
import { getPhotoContext } from '@/components/photos/photoText';
import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import { EmptyState } from '@/components/ui/feedback/States';
import { CardList } from '@/components/ui/layout/CardList';
import { ListRow } from '@/components/ui/layout/List';
import { isLocalPhotoId } from '@/domain/photos/localIds';
import { listProgressEntries } from '@/domain/progress/entries';
import type { ProgressEntry } from '@/domain/progress/schema';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';

import { describeMeasures } from './progressText';

export function EntryList({ hasPhotos, onOpen }: { hasPhotos: boolean; onOpen?: (entryId: string) => void }) {
  const progress = useMember(({ member }) => member.progress);
  const profile = useMember((state) => state.profile);
  const entries = useMemo(() => listProgressEntries(progress).reverse(), [progress]);

  const renderEntry = (entry: ProgressEntry) => (
    <>
      <ListRow
        title={formatDate(entry.date, 'withYear')}
        subtitle={describeMeasures(entry, profile.units)}
        onPress={onOpen && (() => onOpen(entry.id))}
      >
        {entry.note ? <Text variant="small">{entry.note}</Text> : null}
      </ListRow>
      {hasPhotos && entry.photoIds.length > 0 && (
        <View className="flex-row flex-wrap gap-2 px-4 pb-3">
          {entry.photoIds.map((photoId) => (
            <Photo key={photoId} photo={photoId} size={72} />
          ))}
        </View>
      )}
      {entry.photoIds.some(isLocalPhotoId) && (
        <View className="px-4 pb-3">
          <Tag icon={CloudUpload} label={t('photos.waiting')} />
        </View>
      )}
    </>
  );

  return (
    <CardList
      items={entries}
      getKey={(entry) => entry.id}
      renderRow={renderEntry}
      emptyState={
        <EmptyState
          icon={Ruler}
          title={t('progress.noEntries')}
          message={onOpen && t('progress.noEntriesMessage', getPhotoContext())}
        />
      }
    />
  );
}
