import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { listMoveDates, type SwapTarget } from '@/domain/schedule/alternatives';
import type { WorkoutRole } from '@/domain/schedule/workoutItemId';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { RescheduleSheet } from './RescheduleSheet';
import { SwapSheet } from './SwapSheet';

interface WorkoutChangesProps extends SwapTarget {
  workoutRole: WorkoutRole;
  /** Draws text buttons, to sit beneath a filled one. */
  isPlain?: boolean;
}

/** Buttons that swap or move an unfinished workout of today or later. Only a main one is shortened or moved. */
export function WorkoutChanges({ workoutRole, isPlain, ...target }: WorkoutChangesProps) {
  const variant = isPlain ? 'plain' : 'neutral';
  const isMain = workoutRole === 'main';
  const canMove = useMember(({ summary, today }) => listMoveDates(summary, target.date, today).length > 0);
  const [openSheet, setOpenSheet] = useState<'short' | 'swap' | 'move'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <View className={clsx('grow flex-row flex-wrap', isPlain ? '-mx-4' : 'gap-2')}>
      {isMain && (
        <Button
          variant={variant}
          size="compact"
          className="shrink grow"
          label={t('program.shortOnTime')}
          onPress={() => setOpenSheet('short')}
        />
      )}
      <Button
        variant={variant}
        size="compact"
        className="grow"
        label={t('program.swap')}
        accessibilityLabel={isMain ? undefined : t('plan.swapWorkout', { title: target.workout.title })}
        onPress={() => setOpenSheet('swap')}
      />
      {isMain && canMove && (
        <Button
          variant={variant}
          size="compact"
          className="grow"
          label={t('program.move')}
          onPress={() => setOpenSheet('move')}
        />
      )}
      {openSheet === 'move' && (
        <RescheduleSheet date={target.date} itemId={target.itemId} onClose={closeSheet} />
      )}
      {(openSheet === 'short' || openSheet === 'swap') && (
        <SwapSheet target={target} isShort={openSheet === 'short'} onClose={closeSheet} />
      )}
    </View>
  );
}
