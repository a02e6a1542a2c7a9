import { useWindowDimensions, View } from 'react-native';

import { TabHeader } from '@/components/shell/TabHeader';
import { NARROW_WINDOW_WIDTH } from '@/constants/layout';
import type { DateKey } from '@/domain/dates';
import { getFirstName } from '@/domain/member/firstName';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';
import { formatRelativeDate } from '@/locales/format';

import { DayProgressIndicator } from './DayProgressIndicator';
import { SyncStatus } from './SyncStatus';
import { TodayStats } from './TodayStats';

const LAYOUTS = {
  regular: { indicatorSize: 76, titleVariant: 'title', statsVariant: 'label' },
  narrow: { indicatorSize: 60, titleVariant: 'heading', statsVariant: 'tag' },
} as const;

export function TodayHeader({ date }: { date: DateKey }) {
  const today = useMember((state) => state.today);
  const name = useMember(({ profile }) => getFirstName(profile.displayName));
  const layout = LAYOUTS[useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 'narrow' : 'regular'];
  return (
    <>
      <View className="flex-row items-center pl-4">
        <DayProgressIndicator date={date} size={layout.indicatorSize} />
        <View className="-ml-1 flex-1">
          <TabHeader
            title={formatRelativeDate(date, today)}
            titleVariant={layout.titleVariant}
            subtitle={t('today.greeting', { name })}
          />
          <View className="-mt-4 px-4">
            <TodayStats date={date} variant={layout.statsVariant} />
          </View>
        </View>
      </View>
      <SyncStatus />
    </>
  );
}
