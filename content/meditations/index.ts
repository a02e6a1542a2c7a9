import type { Meditation } from '@/domain/catalog/schema';
import type { MeditationTheme } from '@/domain/catalog/vocabulary';

import { getMeditationAudioId, type MusicTrack } from '../mediaIds';
import { calmScripts } from './calm';
import { creativityScripts } from './creativity';
import { gratitudeScripts } from './gratitude';
import { selfLoveScripts } from './selfLove';
import { sleepScripts } from './sleep';

const MUSIC_TRACK_BY_THEME: Record<MeditationTheme, MusicTrack> = {
  selfLove: 'warm',
  calm: 'calm',
  creativity: 'calm',
  gratitude: 'warm',
  sleep: 'night',
};

export const meditations: Meditation[] = [
  ...selfLoveScripts,
  ...calmScripts,
  ...creativityScripts,
  ...gratitudeScripts,
  ...sleepScripts,
].map((script) => ({ ...script, audioId: getMeditationAudioId(script.id) }));

export function getMeditationMusicTrack(meditation: Pick<Meditation, 'theme'>): MusicTrack {
  return MUSIC_TRACK_BY_THEME[meditation.theme];
}
