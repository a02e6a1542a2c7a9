import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import type { PhotoPicker } from '@/hooks/media/usePhotoPicker';
import { t } from '@/locales';

/** The screen shows `picker.errorMessage` in its footer, where it is in view at any scroll position. */
export function PhotoButtons({ picker }: { picker: PhotoPicker }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="neutral"
        size="compact"
        className="grow"
        icon={Camera}
        label={t('photos.camera')}
        isDisabled={picker.isPicking}
        onPress={() => picker.pickPhoto('camera')}
      />
      <Button
        variant="neutral"
        size="compact"
        className="grow"
        icon={Images}
        label={t('photos.gallery')}
        isDisabled={picker.isPicking}
        onPress={() => picker.pickPhoto('gallery')}
      />
    </View>
  );
}
