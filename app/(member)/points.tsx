import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';

import { PointsBreakdown } from '@/components/points/PointsBreakdown';
import { StreakTile } from '@/components/points/StreakTile';
import { MonthCalendar } from '@/components/ui/calendar/MonthCalendar';
import { StatGrid, StatTile } from '@/components/ui/display/StatTile';
import { Text } from '@/components/ui/display/Text';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { Section } from '@/components/ui/layout/Section';
import { getDigest } from '@/domain/member/history';
import { getAllTimePoints, getWeekPoints } from '@/domain/rewards/points';
import { getDayStatus, getLongestStreak } from '@/domain/rewards/streak';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

export default function PointsScreen() {
  const summary = useMember((state) => state.summary);
  const today = useMember((state) => state.today);
  return (
    <Screen header={<ScreenHeader title={t('points.title')} />}>
      <StatGrid>
        <StreakTile />
        <StatTile
          icon={Trophy}
          accent="streak"
          value={getLongestStreak(summary)}
          label={t('points.bestStreak')}
        />
        <StatTile
          icon={CalendarRange}
          accent="primary"
          value={getWeekPoints(summary, today)}
          label={t('points.weekPoints', { count: getWeekPoints(summary, today) })}
        />
        <StatTile
          icon={Sparkles}
          accent="primary"
          value={getAllTimePoints(summary)}
          label={t('points.allTimePoints', { count: getAllTimePoints(summary) })}
        />
      </StatGrid>
      <Section title={t('points.todayTitle')}>
        <PointsBreakdown digest={getDigest(summary, today)} />
      </Section>
      <Section title={t('points.calendarTitle')}>
        <Text variant="small" color="muted">
          {t('points.streakRule')}
        </Text>
        <MonthCalendar
          today={today}
          minDate={summary.joinedDate}
          maxDate={today}
          getStatus={(date) => getDayStatus(summary, date)}
          onSelect={(date) => router.push(`/days/${date}`)}
        />
      </Section>
    </Screen>
  );
}
