import { router } from 'expo-router';
import Flame from 'lucide-react-native/icons/flame';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/controls/Pressable';
import { Icon, type IconComponent } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import type { Accent } from '@/constants/colors';
import type { TextVariant } from '@/constants/typography';
import type { DateKey } from '@/domain/dates';
import { isReturningFromAbsence } from '@/domain/habits/absences';
import { findStrongestHabit } from '@/domain/habits/recovery';
import { getDigest } from '@/domain/member/history';
import { getDayPoints } from '@/domain/rewards/points';
import { getCurrentStreak } from '@/domain/rewards/streak';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

interface StatLinkProps {
  icon: IconComponent;
  accent: Accent;
  variant: TextVariant;
  text: string;
  accessibilityLabel: string;
  /** True if `text` stands in for a value of 0. */
  isPlaceholder?: boolean;
  path: string;
}

function StatLink({ icon, accent, variant, text, accessibilityLabel, isPlaceholder, path }: StatLinkProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => router.push(path)}
      className="min-h-11 shrink flex-row items-center gap-1 py-2 active:opacity-60"
    >
      <Icon icon={icon} color={accent} size={15} />
      <Text
        variant={variant}
        color={isPlaceholder ? 'muted' : accent}
        maxFontSizeMultiplier={1.3}
        className="shrink"
      >
        {text}
      </Text>
    </Pressable>
  );
}

function StreakLink({ variant }: { variant: TextVariant }) {
  const streak = useMember(({ summary, firstOpenDate }) => getCurrentStreak(summary, firstOpenDate));
  // After a break, she sees the strength that she kept instead of a streak of zero.
  const keptPercent = useMember(({ summary, firstOpenDate }) =>
    isReturningFromAbsence(summary, firstOpenDate)
      ? (findStrongestHabit(summary, firstOpenDate)?.percent ?? 0)
      : 0,
  );

  if (keptPercent > 0) {
    return (
      <StatLink
        icon={Sprout}
        accent="done"
        variant={variant}
        text={t('today.strengthKept', { percent: keptPercent })}
        accessibilityLabel={`${t('habits.percent', { percent: keptPercent })} ${t('habits.strengthKept')}`}
        path="/habits"
      />
    );
  }
  const streakText = `${streak} ${t('today.streak')}`;
  return (
    <StatLink
      icon={Flame}
      accent="streak"
      variant={variant}
      text={streak === 0 ? t('today.noStreak') : streakText}
      accessibilityLabel={streakText}
      isPlaceholder={streak === 0}
      path="/points"
    />
  );
}

function PointsLink({ date, variant }: { date: DateKey; variant: TextVariant }) {
  const today = useMember((state) => state.today);
  const count = useMember(({ summary }) => getDayPoints(getDigest(summary, date)));
  const isPlaceholder = count === 0 && date >= today;
  return (
    <StatLink
      icon={Sparkles}
      accent="primary"
      variant={variant}
      text={isPlaceholder ? t('today.noPoints') : t('points.total', { count })}
      accessibilityLabel={`${count} ${t(date === today ? 'today.points' : 'points.dayPoints', { count })}`}
      isPlaceholder={isPlaceholder}
      path="/points"
    />
  );
}

/** Her current streak, and the points of `date`. */
export function TodayStats({ date, variant }: { date: DateKey; variant: TextVariant }) {
  return (
    <View className="flex-row gap-3">
      <StreakLink variant={variant} />
      <PointsLink date={date} variant={variant} />
    </View>
  );
}
