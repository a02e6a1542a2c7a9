import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/components/ui/display/Theme';
import type { DateKey } from '@/domain/dates';
import { getDay } from '@/domain/schedule/dayPlan';
import { getDayProgress } from '@/domain/today/dayProgress';
import { useReducedMotion } from '@/hooks/device/useReducedMotion';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { Daylily } from './Daylily';

const TRANSITION_MS = 600;
const ARC_WIDTH = 2.5;

function ProgressArc({ progress, size }: { progress: number; size: number }) {
  const colors = useColors();
  const radius = (size - ARC_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <View className="absolute inset-0">
      <Svg width={size} height={size}>
        <Circle
          r={radius}
          transform={`translate(${size / 2} ${size / 2}) rotate(-90)`}
          fill="none"
          stroke={colors.primary}
          strokeWidth={ARC_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[progress * circumference, circumference]}
        />
      </Svg>
    </View>
  );
}

export function DayProgressIndicator({ date, size }: { date: DateKey; size: number }) {
  const { doneCount, totalCount } = useMember(({ member, summary, catalog }) =>
    getDayProgress(summary, getDay(member, date, catalog)),
  );
  const isMotionReduced = useReducedMotion();
  const progress = totalCount > 0 ? doneCount / totalCount : 0;
  return (
    <View
      accessible
      role="img"
      aria-label={t('today.progress', { doneCount, totalCount })}
      className="rounded-full bg-primaryTint"
    >
      <Daylily progress={progress} size={size} durationMs={isMotionReduced ? 0 : TRANSITION_MS} />
      {progress > 0 && <ProgressArc progress={progress} size={size} />}
    </View>
  );
}
