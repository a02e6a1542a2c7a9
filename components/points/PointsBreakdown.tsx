import { View } from 'react-native';

import { Text } from '@/components/ui/display/Text';
import { ListGroup, ListRow } from '@/components/ui/layout/List';
import type { DayDigest } from '@/domain/member/types';
import {
  DAILY_POINTS_CAP,
  getPointsBreakdown,
  POINTS_PER_HABIT,
  POINTS_PER_MEDITATION,
} from '@/domain/rewards/points';
import { t } from '@/locales';

export function PointsBreakdown({ digest }: { digest: DayDigest }) {
  const { workouts, meditations, habits, uncapped, total } = getPointsBreakdown(digest);
  return (
    <ListGroup>
      <View className="gap-1 p-4">
        <Text variant="heading">{total > 0 ? t('points.total', { count: total }) : t('points.noneYet')}</Text>
        <Text variant="small" color="muted">
          {uncapped > total ? t('points.capReached', { uncapped, cap: DAILY_POINTS_CAP }) : t('points.help')}
        </Text>
      </View>
      <ListRow title={t('points.workouts')} subtitle={t('points.workoutsRule')} value={`+${workouts}`} />
      <ListRow
        title={t('points.meditations')}
        subtitle={t('points.eachRule', { points: POINTS_PER_MEDITATION })}
        value={`+${meditations}`}
      />
      <ListRow
        title={t('points.habits')}
        subtitle={t('points.eachRule', { points: POINTS_PER_HABIT })}
        value={`+${habits}`}
      />
    </ListGroup>
  );
}
