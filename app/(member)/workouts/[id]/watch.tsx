import { useLocalSearchParams } from 'expo-router';

import { MasterClassPlayer } from '@/components/player/MasterClassPlayer';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { useMember } from '@/hooks/member/useMember';
import { masterClassStore } from '@/stores/playback.store';

export default function WatchMasterClassScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const workout = useMember(({ catalog }) => catalog.workouts.find(id));
  const isStoreLoaded = masterClassStore.useIsLoaded();
  if (!workout?.isMasterClass) return <NotFoundScreen />;
  if (!isStoreLoaded) return <Screen header={<ScreenHeader title={workout.title} />} />;
  return <MasterClassPlayer key={workout.id} masterClass={workout} />;
}
