import { router } from 'expo-router';
import { memo } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { Section } from '@/components/ui/layout/Section';
import { GUTTER, TILE_MARGIN } from '@/constants/layout';
import { LEADING_WORKOUT_COUNT, type Shelf } from '@/domain/library/shelves';
import { t } from '@/locales';

import { WorkoutTile } from './WorkoutTile';

const MAX_TILE_COUNT = 8;
/** Leaves part of the third tile in view from a window width of 320, which shows that the row scrolls. */
const TILE_WIDTH = 146;

export const ShelfRow = memo(function ShelfRow({ shelf: { id, workouts } }: { shelf: Shelf }) {
  const { fontScale } = useWindowDimensions();
  const title = t(`library.shelves.${id}.title`);
  return (
    <Section
      title={title}
      action={{
        label: t('library.seeAll'),
        accessibilityLabel: t('library.seeAllOf', { title }),
        onPress: () => router.push(`/shelves/${id}`),
      }}
    >
      <FlatList
        horizontal
        data={workouts.slice(0, MAX_TILE_COUNT)}
        renderItem={({ item }) => (
          <View className="grow" style={{ width: TILE_WIDTH * Math.max(1, fontScale) }}>
            <WorkoutTile workout={item} />
          </View>
        )}
        initialNumToRender={LEADING_WORKOUT_COUNT}
        windowSize={2}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -GUTTER }}
        contentContainerStyle={{ paddingHorizontal: GUTTER - TILE_MARGIN }}
      />
    </Section>
  );
});
