import { router } from 'expo-router';
import { useEffect } from 'react';

import { Screen, ScreenHeader } from '@/components/ui/layout/Screen';
import type { Workout } from '@/domain/catalog/schema';
import { useMasterClassSession } from '@/hooks/player/useMasterClassSession';

import { SessionPlayer } from './SessionPlayer';

/** Plays `masterClass`, and at its end returns to the previous screen. */
export function MasterClassPlayer({ masterClass }: { masterClass: Workout }) {
  const { session, controls } = useMasterClassSession(masterClass);
  const isFinished = session?.status === 'finished';

  useEffect(() => {
    if (isFinished) router.back();
  }, [isFinished]);

  if (!session) return <Screen header={<ScreenHeader title={masterClass.title} />} />;
  return <SessionPlayer key={session.logId} workout={masterClass} session={session} controls={controls} />;
}
