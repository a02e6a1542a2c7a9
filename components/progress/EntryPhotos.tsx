import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';

import { Photo } from '@/components/photos/Photo';
import { PhotoButtons } from '@/components/photos/PhotoButtons';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Text } from '@/components/ui/display/Text';
import { Section } from '@/components/ui/layout/Section';
import { MAX_PHOTOS_PER_ENTRY } from '@/domain/limits';
import type { PhotoPicker } from '@/hooks/media/usePhotoPicker';
import type { DraftPhoto } from '@/hooks/member/useProgressEntryEditor';
import { hasService } from '@/lib/services';
import { t } from '@/locales';

interface EntryPhotosProps {
  photos: DraftPhoto[];
  picker: PhotoPicker;
  onRemove: (photo: DraftPhoto) => void;
}

export function EntryPhotos({ photos, picker, onRemove }: EntryPhotosProps) {
  if (!hasService('mediaStorage')) return null;
  return (
    <Section title={t('progress.photos')}>
      <Text variant="small" color="muted">
        {t('progress.photoPrivacy')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {photos.map((photo) => (
          <View key={typeof photo === 'string' ? photo : photo.uri} className="items-center">
            <Photo photo={photo} size={80} />
            <IconButton
              icon={Trash2}
              color="muted"
              label={t('photos.remove')}
              onPress={() => onRemove(photo)}
            />
          </View>
        ))}
      </View>
      {photos.length < MAX_PHOTOS_PER_ENTRY && <PhotoButtons picker={picker} />}
    </Section>
  );
}
