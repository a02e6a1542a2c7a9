import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/States';
import { usePhotoPicker } from '@/hooks/usePhotoPicker';
import { t } from '@/locales';
import type { MediaFile } from '@/types/mediaStorage';

export function PhotoButtons({ onPick }: { onPick: (file: MediaFile) => void }) {
  const { pickPhoto, errorMessage } = usePhotoPicker(onPick);
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="neutral"
          size="compact"
          className="grow"
          icon={Camera}
          label={t('photos.camera')}
          onPress={() => pickPhoto('camera')}
        />
        <Button
          variant="neutral"
          size="compact"
          className="grow"
          icon={Images}
          label={t('photos.gallery')}
          onPress={() => pickPhoto('gallery')}
        />
      </View>
      <ErrorNotice message={errorMessage} />
    </>
  );
}
