import { useState } from 'react';
import { View } from 'react-native';
import { CountdownCircleTimer, type ColorFormat } from 'react-native-countdown-circle-timer';

import { Button } from '@/components/ui/controls/Button';
import { Text } from '@/components/ui/display/Text';
import { useColors } from '@/components/ui/display/Theme';
import { REST_EXTENSION_SECONDS } from '@/domain/player/session';
import { t } from '@/locales';
import { formatClock } from '@/locales/format';

interface RestTiming {
  durationSeconds: number;
  remainingSeconds: number;
  /** The instant at which the rest ends. Null while it is paused. */
  endsAt: number | null;
}

interface RestPanelProps extends RestTiming {
  onExtend: () => void;
  onSkip: () => void;
}

/** The session holds the time. The ring only animates, and is remounted whenever the rest's end changes. */
function CountdownRing({ durationSeconds, remainingSeconds, endsAt }: RestTiming) {
  const colors = useColors();
  const [initialSeconds] = useState(remainingSeconds);
  const wholeSeconds = Math.ceil(remainingSeconds);
  const isUnderMinute = wholeSeconds < 60;
  return (
    <CountdownCircleTimer
      isPlaying={endsAt !== null}
      duration={Math.max(durationSeconds, initialSeconds)}
      initialRemainingTime={initialSeconds}
      size={124}
      strokeWidth={6}
      colors={colors.background as ColorFormat}
      trailColor={colors.calm as ColorFormat}
    >
      {() => (
        <Text role="timer" variant={isUnderMinute ? 'clock' : 'display'} color="background">
          {isUnderMinute ? wholeSeconds : formatClock(wholeSeconds)}
        </Text>
      )}
    </CountdownCircleTimer>
  );
}

export function RestPanel({ onExtend, onSkip, ...timing }: RestPanelProps) {
  return (
    <View className="flex-row items-center gap-2">
      <Button
        className="flex-1"
        variant="neutral"
        size="compact"
        label={t('player.addRest', { seconds: REST_EXTENSION_SECONDS })}
        isRepeatable
        onPress={onExtend}
      />
      <CountdownRing key={timing.endsAt ?? timing.remainingSeconds} {...timing} />
      <Button className="flex-1" variant="neutral" size="compact" label={t('player.skip')} onPress={onSkip} />
    </View>
  );
}
