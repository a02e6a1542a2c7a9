import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Pressable } from '@/components/ui/controls/Pressable';
import { Icon } from '@/components/ui/display/Icon';
import { Sheet } from '@/components/ui/feedback/Sheet';
import { usePhotoUrl } from '@/hooks/media/usePhotos';
import { t } from '@/locales';
import type { MediaFile } from '@/types/mediaStorage';

/** A thumbnail that opens larger. `photo` is an uploaded photo's id or a local file. It is never cached on disk. */
export function Photo({ photo, size }: { photo: string | MediaFile; size: number }) {
  const [isOpen, setIsOpen] = useState(false);
  const storedUrl = usePhotoUrl(typeof photo === 'string' ? photo : null);
  const url = typeof photo === 'string' ? storedUrl : photo.uri;

  return (
    <>
      <Pressable
        role="button"
        aria-label={t(url === null ? 'photos.unavailable' : 'photos.photo')}
        disabled={!url}
        onPress={() => setIsOpen(true)}
        className="items-center justify-center overflow-hidden rounded-xl bg-surface active:opacity-70"
        style={{ width: size, height: size }}
      >
        {url === null && <Icon icon={ImageOff} color="muted" />}
        {url ? (
          <Image source={url} accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
        ) : null}
      </Pressable>
      {isOpen && (
        <Sheet title={t('photos.photo')} onClose={() => setIsOpen(false)}>
          <Image
            source={url}
            accessibilityLabel={t('photos.photo')}
            cachePolicy="memory"
            contentFit="contain"
            style={{ width: '100%', aspectRatio: 3 / 4 }}
          />
        </Sheet>
      )}
    </>
  );
}
