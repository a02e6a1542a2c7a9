import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';

import { Button } from '@/components/ui/controls/Button';
import type { Workout } from '@/domain/catalog/schema';
import { t } from '@/locales';

/** Replaces the detail screen with the player, so that the player returns to the list or workout beneath it. */
export function WatchButton({ masterClass }: { masterClass: Workout }) {
  return (
    <Button
      icon={Play}
      label={t('masterClass.watch')}
      onPress={() => router.replace(`/workouts/${masterClass.id}/watch`)}
    />
  );
}
