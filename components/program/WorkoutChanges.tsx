import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { Workout } from '@/domain/catalog/schema';
import type { DateKey } from '@/domain/dates';
import { t } from '@/locales';

import { RescheduleSheet } from './RescheduleSheet';
import { SwapSheet } from './SwapSheet';

/** Buttons that swap or move an unfinished workout of today or later. */
export function WorkoutChanges({
  date,
  itemId,
  workout,
}: {
  date: DateKey;
  itemId: string;
  workout: Workout;
}) {
  const [openSheet, setOpenSheet] = useState<'short' | 'swap' | 'move'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="neutral"
        size="compact"
        className="shrink grow"
        label={t('program.shortOnTime')}
        onPress={() => setOpenSheet('short')}
      />
      <Button
        variant="neutral"
        size="compact"
        className="grow"
        label={t('program.swap')}
        onPress={() => setOpenSheet('swap')}
      />

      <Button
        variant="neutral"
        size="compact"
        className="grow"
        label={t('program.move')}
        onPress={() => setOpenSheet('move')}
      />
      {openSheet === 'move' && <RescheduleSheet date={date} itemId={itemId} onClose={closeSheet} />}
      {(openSheet === 'short' || openSheet === 'swap') && (
        <SwapSheet
          date={date}
          itemId={itemId}
          workout={workout}
          isShort={openSheet === 'short'}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
