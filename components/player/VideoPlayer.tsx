import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';

import { Notice } from '@/components/ui/feedback/Notice';
import { useOfflineWorkout } from '@/hooks/media/useOfflineWorkout';
import { t } from '@/locales';
import { useDeviceStore } from '@/stores/device.store';

import type { PlayerProps } from './GifPlayer';
import { VideoScreen } from './VideoScreen';

/** Plays the video, and offers a retry or the GIF player when it cannot. */
export function VideoPlayer(props: PlayerProps) {
  const { workout, controls } = props;
  const isOnline = useDeviceStore((device) => device.isOnline);
  const { hasGifs, isSaved } = useOfflineWorkout(workout.id);
  const [attempt, setAttempt] = useState(0);
  const retryLoading = () => setAttempt(attempt + 1);

  function switchToGifs(): void {
    controls.update((session) => ({ ...session, format: 'gif' }));
    controls.setStatus('playing');
  }

  const unavailableNotice = (
    <Notice
      isAlert
      icon={CloudOff}
      accent="streak"
      message={t(isOnline ? 'player.videoFailed' : 'player.videoOffline')}
      actions={[
        ...(hasGifs
          ? [
              {
                label: t(isSaved || isOnline ? 'player.playAsGifs' : 'player.playWithCues'),
                onPress: switchToGifs,
              },
            ]
          : []),
        { label: t('common.retry'), onPress: retryLoading },
      ]}
    />
  );
  return (
    <VideoScreen key={attempt} {...props} unavailableNotice={unavailableNotice} onRetry={retryLoading} />
  );
}
