import { useLocalSearchParams } from 'expo-router';

import { PastDay } from '@/components/today/PastDay';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { dateKeySchema } from '@/domain/validation';
import { formatDate } from '@/locales/format';

export default function DayScreen() {
  const { data: date } = dateKeySchema.safeParse(useLocalSearchParams().date);
  if (!date) return <NotFoundScreen />;
  return (
    <Screen header={<ScreenHeader title={formatDate(date, 'long')} />}>
      <PastDay date={date} />
    </Screen>
  );
}
