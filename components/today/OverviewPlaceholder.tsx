import { View } from 'react-native';

import { Card } from '@/components/ui/layout/Card';
import { StatGrid } from '@/components/ui/display/StatTile';

/** Has the size of `WeekNavigator` and `TodayStats` at the default text size. */
export function OverviewPlaceholder() {
  return (
    <>
      <View className="h-[108px]" />
      <StatGrid>
        <Card className="h-[70px] flex-1" />
        <Card className="h-[70px] flex-1" />
      </StatGrid>
    </>
  );
}
