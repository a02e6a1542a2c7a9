import Music from 'lucide-react-native/icons/music';

import { IconButton } from '@/components/ui/controls/IconButton';
import type { Workout } from '@/domain/catalog/schema';
import { useMediaLocations } from '@/hooks/media/useMediaUrl';
import { useIsMusicOn } from '@/hooks/player/useIsMusicOn';
import { t } from '@/locales';
import { useDeviceStore } from '@/stores/device.store';
import { setMusicPreference } from '@/stores/preferences.store';
import { showToast } from '@/stores/toast.store';

interface MusicButtonProps {
  workout: Workout;
  /** The format that is playing, since a video can also be played as GIFs. */
  format: Workout['format'];
}

export function MusicButton({ workout, format }: MusicButtonProps) {
  const isMusicOn = useIsMusicOn(format);
  const isOnline = useDeviceStore((device) => device.isOnline);
  const { cachedUri } = useMediaLocations(workout.musicId);
  if (!workout.musicId) return null;

  function toggleMusic(): void {
    void setMusicPreference(format, !isMusicOn);
    const isUnreachable = format === 'gif' && !isOnline && !cachedUri;
    if (!isMusicOn && isUnreachable) showToast({ kind: 'error', title: t('music.offline') });
  }

  return (
    <IconButton
      icon={Music}
      variant={isMusicOn ? 'filled' : 'surface'}
      label={t(isMusicOn ? 'music.turnOff' : 'music.turnOn')}
      onPress={toggleMusic}
    />
  );
}
