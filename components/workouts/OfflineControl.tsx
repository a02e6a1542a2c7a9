import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';

import { Button } from '@/components/ui/controls/Button';
import { Tag } from '@/components/ui/display/Tag';
import { ErrorNotice } from '@/components/ui/feedback/States';
import type { Workout } from '@/domain/catalog/schema';
import { useAsyncTask } from '@/hooks/data/useAsyncTask';
import { useOfflineWorkout } from '@/hooks/media/useOfflineWorkout';
import { t } from '@/locales';

export function OfflineControl({ workout }: { workout: Workout }) {
  const { hasGifs, isSaved, save } = useOfflineWorkout(workout.id);
  const task = useAsyncTask(save);
  const isGif = workout.format === 'gif';
  if (!hasGifs) return null;
  if (isSaved)
    return (
      <Tag
        icon={CircleCheck}
        accent="done"
        label={t(isGif ? 'library.savedOffline' : 'library.savedGifsOffline')}
      />
    );

  return (
    <>
      <Button
        variant="neutral"
        size="compact"
        icon={Download}
        label={t(isGif ? 'library.saveOffline' : 'library.saveGifsOffline')}
        isLoading={task.isRunning}
        onPress={task.run}
      />
      <ErrorNotice message={task.errorMessage && t('library.saveFailed')} />
    </>
  );
}
