import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';
import Sprout from 'lucide-react-native/icons/sprout';
import Sun from 'lucide-react-native/icons/sun';
import Trophy from 'lucide-react-native/icons/trophy';
import Wind from 'lucide-react-native/icons/wind';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/display/Icon';
import { Text } from '@/components/ui/display/Text';
import { getHabitTitle } from '@/domain/habits/memberHabits';
import type { WeeklyReview } from '@/domain/review/weeklyReview';
import { listWeeklyWins, type WeeklyWin } from '@/domain/review/wins';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

const WIN_ICONS: Record<WeeklyWin['kind'], IconComponent> = {
  allWorkouts: Trophy,
  workouts: Dumbbell,
  guideline: Clock,
  habitsKept: Sprout,
  habit: Sprout,
  activeDays: Flame,
  meditations: Wind,
  rest: Moon,
  freshStart: Sun,
};

export function WinsCard({ review }: { review: WeeklyReview }) {
  const catalog = useMember((state) => state.catalog);
  return (
    <View className="gap-3 rounded-2xl bg-streakTint p-4">
      <Text role="heading" aria-level={2} variant="heading">
        {t('review.winsTitle')}
      </Text>
      {listWeeklyWins(review).map(({ kind, count, habit }) => (
        <View key={kind} className="flex-row gap-3">
          <Icon icon={WIN_ICONS[kind]} color="streak" size={22} />
          <Text className="flex-1">
            {t(`review.wins.${kind}`, { count, title: habit && getHabitTitle(habit, catalog) })}
          </Text>
        </View>
      ))}
    </View>
  );
}
