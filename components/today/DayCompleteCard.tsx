import { useIsFocused } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/display/Text';
import { useColors } from '@/components/ui/display/Theme';
import { Card } from '@/components/ui/layout/Card';
import { TransitionView } from '@/components/ui/motion/TransitionView';
import type { DateKey } from '@/domain/dates';
import { getFirstName } from '@/domain/member/firstName';
import { getDay } from '@/domain/schedule/dayPlan';
import { isDayComplete } from '@/domain/today/dayProgress';
import { useReducedMotion } from '@/hooks/device/useReducedMotion';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { Daylily } from './Daylily';

/** Lets her see the last tick, and separates its haptic from this one. */
const CELEBRATION_DELAY_MS = 400;
const TRANSITION_MS = 1_800;
const HALO_SIZE = 168;
const FLOWER_SIZE = 136;
const HIDDEN_HALO = { opacity: 0, rotation: -40, scaleX: 0.6, scaleY: 0.6 };
const HALO_DOT_ANGLES = Array.from({ length: 18 }, (_, index) => index * 20);

function Halo() {
  const colors = useColors();
  return (
    <Svg width={HALO_SIZE} height={HALO_SIZE} viewBox="-50 -50 100 100">
      <Circle r={40} fill={colors.streakTint} />
      {HALO_DOT_ANGLES.map((angle, index) => (
        <Circle
          key={angle}
          cy={-46}
          r={index % 2 === 0 ? 1.5 : 0.8}
          fill="#F5A544"
          transform={`rotate(${angle})`}
        />
      ))}
    </Svg>
  );
}

interface DayCompleteCardProps {
  date: DateKey;
  /** Called as the celebration starts, to scroll the card into view. */
  onCelebrate: () => void;
}

/**
 * Shown while `date` is complete. If it becomes so while this is mounted, the flower opens with a haptic as soon
 * as the screen is focused. Key it by `date`.
 */
export function DayCompleteCard({ date, onCelebrate }: DayCompleteCardProps) {
  const isComplete = useMember(({ member, summary, catalog }) =>
    isDayComplete(summary, getDay(member, date, catalog)),
  );
  const tense = useMember(({ today }) => (date === today ? 'present' : 'past'));
  const name = useMember(({ profile }) => getFirstName(profile.displayName));
  const isFocused = useIsFocused();
  const durationMs = useReducedMotion() ? 0 : TRANSITION_MS;
  const [hasCelebrated, setHasCelebrated] = useState(isComplete);
  if (hasCelebrated && !isComplete) setHasCelebrated(false);

  const title = t(`today.complete.${tense}.title`);
  const startCelebration = useEffectEvent(() => {
    setHasCelebrated(true);
    onCelebrate();
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility(title);
  });

  const isCelebrationDue = isComplete && isFocused && !hasCelebrated;
  useEffect(() => {
    if (!isCelebrationDue) return;
    const timer = setTimeout(() => startCelebration(), CELEBRATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCelebrationDue]);

  if (!isComplete) return null;
  const progress = hasCelebrated ? 1 : 0;
  return (
    <Card className="items-center gap-1 px-4 pb-5 pt-4">
      <View
        aria-hidden
        className="mb-1 items-center justify-center"
        style={{ width: HALO_SIZE, height: HALO_SIZE }}
      >
        <TransitionView progress={progress} from={HIDDEN_HALO} durationMs={durationMs}>
          <Halo />
        </TransitionView>
        <Daylily progress={progress} size={FLOWER_SIZE} durationMs={durationMs} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      <Text variant="small" color="muted" className="text-center">
        {t(`today.complete.${tense}.message`, { name })}
      </Text>
    </Card>
  );
}
