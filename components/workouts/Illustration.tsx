import { Image } from 'expo-image';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { ILLUSTRATION_BACKGROUND, PALETTES } from '@/constants/colors';
import { ILLUSTRATION_ASPECT_RATIO } from '@/constants/layout';
import { useMediaUrl } from '@/hooks/media/useMediaUrl';
import { useDeviceStore } from '@/stores/device.store';

interface IllustrationProps {
  mediaId: string;
  /** Leave out where adjacent text already names the picture. */
  label?: string;
  /** Makes a rounded thumbnail. Without it, the picture fills its container's width. */
  width?: number;
  isMirrored?: boolean;
}

export const Illustration = memo(function Illustration({
  mediaId,
  label = '',
  width,
  isMirrored,
}: IllustrationProps) {
  const url = useMediaUrl(mediaId);
  const isOnline = useDeviceStore((device) => device.isOnline);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const style = {
    width: width ?? '100%',
    aspectRatio: ILLUSTRATION_ASPECT_RATIO,
    borderRadius: width ? 12 : 0,
    backgroundColor: ILLUSTRATION_BACKGROUND,
    transform: [{ scaleX: isMirrored ? -1 : 1 }],
  } as const;

  // The image mounts again, and so reloads, when the network returns.
  if (failedUrl === url && !isOnline) {
    return (
      <View className="items-center justify-center" style={style}>
        <Dumbbell aria-hidden color={PALETTES.light.outline} size={width ? 24 : 48} strokeWidth={1.5} />
      </View>
    );
  }
  return (
    <Image
      source={url}
      recyclingKey={mediaId}
      accessible={label !== ''}
      accessibilityLabel={label}
      onError={() => setFailedUrl(url ?? null)}
      style={style}
    />
  );
});
