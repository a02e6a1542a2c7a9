import { Image } from 'expo-image';
import { memo } from 'react';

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
  return (
    <Image
      source={useMediaUrl(mediaId)}
      recyclingKey={mediaId}
      accessible={label !== ''}
      accessibilityLabel={label}
      style={{
        width: width ?? '100%',
        aspectRatio: ILLUSTRATION_ASPECT_RATIO,
        borderRadius: width ? 12 : 0,
        backgroundColor: ILLUSTRATION_BACKGROUND,
        transform: [{ scaleX: isMirrored ? -1 : 1 }],
      }}
    />
  );
});
