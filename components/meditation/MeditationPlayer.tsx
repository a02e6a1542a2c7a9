import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FastForward from 'lucide-react-native/icons/fast-forward';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { View } from 'react-native';

import { SeekBar } from '@/components/player/SeekBar';
import { TransportControls } from '@/components/player/TransportControls';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Celebration } from '@/components/ui/display/Celebration';
import { Icon } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { Notice } from '@/components/ui/feedback/Notice';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import type { Meditation } from '@/domain/catalog/schema';
import { useIsMediaOverdue, useMediaReachableEffect } from '@/hooks/media/useMediaLoading';
import { useMeditationPlayback } from '@/hooks/player/useMeditationPlayback';
import { useSpeech } from '@/hooks/player/useSpeech';
import { t } from '@/locales';
import { formatClock, formatMinutes, joinDetails } from '@/locales/format';
import { useDeviceStore } from '@/stores/device.store';

import { THEME_ICONS } from './themeIcons';

const SPEECH_RATE = 0.85;

export function MeditationPlayer({ meditation, onRetry }: { meditation: Meditation; onRetry: () => void }) {
  const { isWaiting, isPlaying, outcome, positionSeconds, durationSeconds, play, pause, seekTo } =
    useMeditationPlayback(meditation);
  const [isVoiceMuted, setIsVoiceMuted] = useState(false);
  const isOnline = useDeviceStore((device) => device.isOnline);
  const isOverdue = useIsMediaOverdue(isWaiting);
  useMediaReachableEffect(meditation.audioId, () => {
    if (isWaiting) onRetry();
  });

  const hasStarted = isPlaying || positionSeconds > 0;
  const guidance = hasStarted
    ? meditation.guidance.findLast(({ atSeconds }) => atSeconds <= positionSeconds)
    : undefined;
  useSpeech(guidance && isPlaying && !isWaiting && !isVoiceMuted ? guidance.text : null, SPEECH_RATE);

  if (outcome === 'logged') {
    return (
      <Screen footer={<Button label={t('common.done')} onPress={router.back} />}>
        <View className="grow justify-center">
          <Celebration title={t('meditation.finishedTitle')} message={t('meditation.finishedMessage')} />
        </View>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={meditation.title}
          subtitle={joinDetails(t(`terms.theme.${meditation.theme}`), formatMinutes(meditation.minutes))}
        />
      }
      footer={
        <TransportControls
          isPlaying={isPlaying}
          isDisabled={isWaiting && !isPlaying}
          onTogglePlay={isPlaying ? pause : play}
          leading={
            <IconButton
              variant="surface"
              isRepeatable
              icon={RotateCcw}
              label={t('meditation.restart')}
              isDisabled={isWaiting || !hasStarted}
              onPress={() => seekTo(0)}
            />
          }
          trailing={
            <IconButton
              variant="surface"
              icon={isVoiceMuted ? VolumeX : Volume2}
              label={t(isVoiceMuted ? 'meditation.unmuteVoice' : 'meditation.muteVoice')}
              onPress={() => setIsVoiceMuted(!isVoiceMuted)}
            />
          }
        />
      }
    >
      {outcome === 'skipped' && (
        <Notice isAlert icon={FastForward} accent="calm" message={t('meditation.skipped')} />
      )}
      {isOverdue && (
        <Notice
          isAlert
          icon={CloudOff}
          accent="streak"
          message={t(isOnline ? 'meditation.loadFailed' : 'meditation.offline')}
          actions={[{ label: t('common.retry'), onPress: onRetry }]}
        />
      )}
      <View className="grow items-center justify-center gap-8">
        <View className="rounded-full border border-border p-5">
          <View className="rounded-full bg-calmTint p-12">
            <Icon icon={THEME_ICONS[meditation.theme]} color="calm" size={72} strokeWidth={1.25} />
          </View>
        </View>
        <Text variant="subheading" className="min-h-24 px-2 text-center">
          {guidance?.text ?? meditation.description}
        </Text>
      </View>
      <View>
        <SeekBar
          label={t('meditation.seek')}
          accent="calm"
          positionSeconds={positionSeconds}
          durationSeconds={durationSeconds}
          isDisabled={isWaiting}
          onSeek={seekTo}
        />
        <Text role="timer" variant="label" color="muted" className="text-center">
          {t('player.timeLeft', { time: formatClock(durationSeconds - positionSeconds) })}
        </Text>
      </View>
    </Screen>
  );
}
