import { View } from 'react-native';

import { ListGroup, ListRow } from '@/components/ui/layout/List';
import { ProgressBar } from '@/components/ui/display/ProgressBar';
import { Text } from '@/components/ui/display/Text';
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
  const totalText = t('points.total', { points: total, cap: DAILY_POINTS_CAP });
  return (
    <ListGroup>
      <View className="gap-2 p-4">
        <Text variant="heading">{totalText}</Text>
        <ProgressBar label={totalText} accent="primary" ratio={total / DAILY_POINTS_CAP} />
        <Text variant="small" color="muted">
          {t(uncapped > total ? 'points.capReached' : 'points.capRule', { uncapped, cap: DAILY_POINTS_CAP })}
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
