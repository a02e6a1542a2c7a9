import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { View } from 'react-native';

import { TransportControls } from '@/components/player/TransportControls';
import { Button } from '@/components/ui/Button';
import { Celebration } from '@/components/ui/Celebration';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { goBack, Screen, ScreenHeader } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Meditation } from '@/domain/catalog/schema';
import { useHasLasted } from '@/hooks/useHasLasted';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMeditationPlayback } from '@/hooks/useMeditationPlayback';
import { useSpeech } from '@/hooks/useSpeech';
import { t } from '@/locales';
import { formatClock, formatMinutes, joinDetails } from '@/locales/format';

import { THEME_ICONS } from './themeIcons';

const SPEECH_RATE = 0.85;
const LOAD_TIMEOUT_MS = 15_000;

export function MeditationPlayer({ meditation, onRetry }: { meditation: Meditation; onRetry: () => void }) {
  const { isLoaded, isPlaying, isFinished, positionSeconds, play, pause, restart } =
    useMeditationPlayback(meditation);
  const [isVoiceMuted, setIsVoiceMuted] = useState(false);
  const isOnline = useIsOnline();
  const isOverdue = useHasLasted(!isLoaded, LOAD_TIMEOUT_MS);

  const totalSeconds = meditation.minutes * 60;
  const hasStarted = isPlaying || positionSeconds > 0;
  const guidance = hasStarted
    ? meditation.guidance.findLast(({ atSeconds }) => atSeconds <= positionSeconds)
    : undefined;
  useSpeech(guidance && isPlaying && !isVoiceMuted ? guidance.text : null, SPEECH_RATE);

  if (isFinished) {
    return (
      <Screen footer={<Button label={t('common.done')} onPress={goBack} />}>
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
          isDisabled={!isLoaded}
          onTogglePlay={isPlaying ? pause : play}
          leading={
            <IconButton
              variant="surface"
              isRepeatable
              icon={RotateCcw}
              label={t('meditation.restart')}
              isDisabled={!hasStarted}
              onPress={restart}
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
      {!isLoaded && (isOverdue || !isOnline) && (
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
      <ProgressBar label={t('meditation.progress')} accent="calm" ratio={positionSeconds / totalSeconds} />
      <Text role="timer" variant="label" color="muted" className="text-center">
        {t('player.timeLeft', { time: formatClock(totalSeconds - positionSeconds) })}
      </Text>
    </Screen>
  );
}
