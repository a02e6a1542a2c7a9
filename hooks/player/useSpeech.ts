import * as Speech from 'expo-speech';
import { useEffect } from 'react';

/** Speaks `text` whenever it changes. Null stops the voice, since Android cannot pause it. */
export function useSpeech(text: string | null, rate = 1): void {
  useEffect(() => {
    if (!text) return;
    Speech.speak(text, { language: 'en', rate });
    return () => void Speech.stop();
  }, [text, rate]);
}
