import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { MeditationPlayer } from '@/components/meditation/MeditationPlayer';
import { NotFoundScreen } from '@/components/ui/States';
import { useMember } from '@/hooks/useMember';

export default function MeditationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const meditation = useMember().catalog.meditations.find(id);
  const [attempt, setAttempt] = useState(0);
  if (!meditation) return <NotFoundScreen />;
  return <MeditationPlayer key={attempt} meditation={meditation} onRetry={() => setAttempt(attempt + 1)} />;
}
