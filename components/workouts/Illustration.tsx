import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';

import { useIsFirstDraw } from '@/components/ui/FirstDraw';
import { ILLUSTRATION_BACKGROUND } from '@/constants/colors';
import { ILLUSTRATION_ASPECT_RATIO } from '@/constants/layout';
import { useMediaUrl } from '@/hooks/useMediaUrl';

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
  const style = {
    width: width ?? '100%',
    aspectRatio: ILLUSTRATION_ASPECT_RATIO,
    borderRadius: width ? 12 : 0,
    backgroundColor: ILLUSTRATION_BACKGROUND,
    transform: [{ scaleX: isMirrored ? -1 : 1 }],
  } as const;

  if (useIsFirstDraw()) return <View style={style} />;
  return (
    <Image
      source={url}
      recyclingKey={mediaId}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={style}
    />
  );
});
