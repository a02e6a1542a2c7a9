import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { useEffect, useEffectEvent, useState } from 'react';

import { selectBestVoice } from '@/domain/player/voices';

import { useHasLasted } from '../device/useHasLasted';

/** The voices are listed only once the speech engine has started. After this, the system's voice speaks. */
const VOICE_LIST_TIMEOUT_MS = 1_000;

/** Returns the phone's voices, or undefined while they load. */
function useVoices(): Speech.Voice[] | undefined {
  const [voices, setVoices] = useState<Speech.Voice[]>();
  useEffect(() => {
    // Android rejects if its engine cannot list voices, although it can still speak.
    Speech.getAvailableVoicesAsync().then(setVoices, () => setVoices([]));
  }, []);
  return voices;
}

/** Speaks `text` in the phone's best voice whenever it changes. Null stops it, since Android cannot pause. */
export function useSpeech(text: string | null, rate = 1): void {
  const voices = useVoices();
  const hasTimedOut = useHasLasted(voices === undefined, VOICE_LIST_TIMEOUT_MS);
  const isReady = voices !== undefined || hasTimedOut;

  const getVoiceId = useEffectEvent(() => {
    const languageTags = getLocales().map((locale) => locale.languageTag);
    return selectBestVoice(voices ?? [], languageTags)?.identifier;
  });

  useEffect(() => {
    if (!text || !isReady) return;
    Speech.speak(text, { language: 'en', voice: getVoiceId(), rate });
    return () => void Speech.stop();
  }, [text, rate, isReady]);
}
