import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useMemo } from 'react';

import type { Workout } from '@/domain/catalog/schema';
import { getMasterClassResult } from '@/domain/library/masterClasses';
import { createSession, isResumable, setStatus, type PlayerSession } from '@/domain/player/session';
import { t } from '@/locales';
import { getMemberMoment } from '@/stores/member.store';
import { masterClassStore } from '@/stores/playback.store';
import { getSessionStartMoment } from '@/stores/sessionStart';
import { showToast } from '@/stores/toast.store';
import { saveMasterClassSession } from '@/stores/unsavedMasterClasses.store';
import type { PlaybackControls } from '@/types/playback';

function createControls(masterClassId: string): PlaybackControls {
  function update(transition: (session: PlayerSession) => PlayerSession): void {
    const session = masterClassStore.getSession(masterClassId);
    if (session) masterClassStore.setSession(masterClassId, transition(session));
  }
  return { update, setStatus: (status) => update((session) => setStatus(session, status, Date.now())) };
}

/** Resumes the stored session, or starts one. A stored session that is too old to resume is saved. */
function openSession(masterClass: Workout): void {
  const now = getMemberMoment();
  const storedSession = masterClassStore.getSession(masterClass.id);
  if (storedSession && isResumable(storedSession, now)) {
    masterClassStore.setSession(masterClass.id, setStatus(storedSession, 'playing', now.at));
    return;
  }
  if (storedSession) void saveMasterClassSession(storedSession, masterClass);
  masterClassStore.setSession(
    masterClass.id,
    createSession(randomUUID(), masterClass, getSessionStartMoment(masterClass.id)),
  );
}

async function closeSession(masterClass: Workout): Promise<void> {
  const session = masterClassStore.getSession(masterClass.id);
  if (!session) return;
  masterClassStore.removeSession(masterClass.id);
  const { minutes, isWatched } = getMasterClassResult(session, masterClass);
  if (minutes === 0 && !isWatched) return;

  if (await saveMasterClassSession(session, masterClass)) {
    showToast({
      kind: 'success',
      title: isWatched ? t('masterClass.watchedTitle') : masterClass.title,
      body: minutes > 0 ? t('masterClass.minutesLogged', { count: minutes }) : undefined,
    });
  }
}

/**
 * The session of `masterClass`. It plays while the screen is focused, and is saved when the screen is removed.
 * `masterClassStore` must have loaded.
 */
export function useMasterClassSession(masterClass: Workout) {
  const navigation = useNavigation();
  const session = masterClassStore.useSession(masterClass.id);
  const controls = useMemo(() => createControls(masterClass.id), [masterClass.id]);

  useFocusEffect(
    useCallback(() => {
      openSession(masterClass);
      return () => controls.setStatus('paused');
    }, [controls, masterClass]),
  );
  useEffect(
    () => navigation.addListener('beforeRemove', () => void closeSession(masterClass)),
    [navigation, masterClass],
  );

  return { session, controls };
}
