import Flame from 'lucide-react-native/icons/flame';
import { ActivityIndicator, View } from 'react-native';

import { DayCircle } from '@/components/ui/calendar/DayCircle';
import { Tag } from '@/components/ui/display/Tag';
import { Text } from '@/components/ui/display/Text';
import { useColors } from '@/components/ui/display/Theme';
import { Card } from '@/components/ui/layout/Card';
import { resolveSharedWeek, type SharedWeek } from '@/domain/community/sharedWeek';
import { getFirstName } from '@/domain/member/firstName';
import type { Contact } from '@/hooks/community/useCommunity';
import { useSharedWeek } from '@/hooks/together/useConnectionActivity';
import { t } from '@/locales';
import { formatDate } from '@/locales/format';
import { useDeviceStore } from '@/stores/device.store';

function SharedDay({ date, isToday, hasTrained }: ReturnType<typeof resolveSharedWeek>['days'][number]) {
  const dateText = formatDate(date, 'long');
  return (
    <View
      accessible
      role="img"
      aria-label={hasTrained ? t('together.week.trainedOn', { date: dateText }) : dateText}
      className="items-center gap-0.5"
    >
      <Text variant="tag" color={isToday ? 'primary' : 'muted'} maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'weekdayShort')}
      </Text>
      <DayCircle date={date} status={hasTrained ? 'active' : 'notDue'} />
    </View>
  );
}

function SharedWeekContent({ week }: { week: SharedWeek }) {
  const now = useDeviceStore((device) => device.at);
  const { days, streak } = resolveSharedWeek(week, now);
  const trainedCount = days.filter(({ hasTrained }) => hasTrained).length;
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label">{t('together.week.trainedDays', { count: trainedCount })}</Text>
        {streak > 0 && (
          <Tag icon={Flame} accent="streak" label={t('together.week.streak', { count: streak })} />
        )}
      </View>
      <View className="flex-row justify-between">
        {days.map((day) => (
          <SharedDay key={day.date} {...day} />
        ))}
      </View>
    </>
  );
}

function SharedWeekState({ contact }: { contact: Contact }) {
  const colors = useColors();
  const isOnline = useDeviceStore((device) => device.isOnline);
  const { data: week, error } = useSharedWeek(contact.id);

  if (week) return <SharedWeekContent week={week} />;
  if (week === undefined && isOnline && !error)
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />;
  return (
    <Text variant="small" color="muted" className="text-center">
      {week === null
        ? t('together.week.notShared', { name: getFirstName(contact.displayName) })
        : t('together.week.unreachable')}
    </Text>
  );
}

export function SharedWeekCard({ contact }: { contact: Contact }) {
  return (
    <Card className="gap-3 p-4">
      <SharedWeekState contact={contact} />
    </Card>
  );
}
