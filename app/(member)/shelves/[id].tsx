import { useLocalSearchParams } from 'expo-router';

import { ResultCount } from '@/components/library/ResultCount';
import { WorkoutGrid } from '@/components/library/WorkoutGrid';
import { Text } from '@/components/ui/display/Text';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { findById } from '@/domain/collections';
import { useShelves } from '@/hooks/library/useShelves';
import { t } from '@/locales';

export default function ShelfScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const shelf = findById(useShelves(), id);
  if (!shelf) return <NotFoundScreen />;
  return (
    <Screen isScrollable={false} header={<ScreenHeader title={t(`library.shelves.${shelf.id}.title`)} />}>
      <WorkoutGrid
        items={shelf.workouts}
        hasTabBar={false}
        header={
          <>
            <Text color="muted">{t(`library.shelves.${shelf.id}.intro`)}</Text>
            <ResultCount text={t('library.workoutCount', { count: shelf.workouts.length })} />
          </>
        }
      />
    </Screen>
  );
}
