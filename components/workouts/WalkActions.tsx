import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { LogActivitySheet } from '@/components/activity/LogActivitySheet';
import { ItemTick } from '@/components/today/ItemTick';
import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import type { Workout } from '@/domain/catalog/schema';
import { useDayItems } from '@/hooks/member/useDayItems';
import { useMember } from '@/hooks/member/useMember';
import { t } from '@/locales';

import { StartButton } from './StartButton';

/** Ticks `walk` if it is on today's schedule, and otherwise logs it as an activity. */
export function WalkActions({ walk }: { walk: Workout }) {
  const today = useMember((state) => state.today);
  const items = useDayItems(today, 'workout').filter(({ refId }) => refId === walk.id);
  const openItem = items.find(({ done }) => !done);
  const [isLogging, setIsLogging] = useState(false);

  return (
    <>
      {openItem && <ItemTick date={today} item={openItem} button={{ label: t('plan.walk.tick') }} />}
      {!openItem && items.length > 0 && (
        <Notice isAlert icon={Check} accent="done" message={t('plan.walk.done')} />
      )}
      {items.length === 0 && <Button label={t('plan.walk.log')} onPress={() => setIsLogging(true)} />}
      <StartButton workout={walk} startLabel={t('plan.walk.timer')} variant="plain" size="compact" />
      {isLogging && (
        <LogActivitySheet
          initialDate={today}
          initialMinutes={walk.minutes}
          onClose={() => setIsLogging(false)}
        />
      )}
    </>
  );
}
