import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MeditationPlayer } from '@/components/meditation/MeditationPlayer';
import { NotFoundScreen } from '@/components/ui/feedback/States';
import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import { useMember } from '@/hooks/member/useMember';
import { meditationStore } from '@/stores/playback.store';

export default function MeditationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const meditation = useMember(({ catalog }) => catalog.meditations.find(id));
  const isStoreLoaded = meditationStore.useIsLoaded();
  const [attempt, setAttempt] = useState(0);
  if (!meditation) return <NotFoundScreen />;
  if (!isStoreLoaded) return <Screen header={<ScreenHeader title={meditation.title} />} />;
  return (
    <MeditationPlayer
      key={`${id}/${attempt}`}
      meditation={meditation}
      onRetry={() => setAttempt(attempt + 1)}
    />
  );
}
