import type { MoveId } from './moves/moveIds';

// A media id is the file's path relative to the media directory.

export type FigureVariant = 'standard' | 'pregnant';
export type LessonAngle = 'primary' | 'secondary';

function getBaseName(moveId: MoveId, variant: FigureVariant): string {
  return variant === 'pregnant' ? `${moveId}-pregnant` : moveId;
}

export function getGifId(moveId: MoveId, variant: FigureVariant): string {
  return `gifs/${getBaseName(moveId, variant)}.gif`;
}

export function getPosterId(moveId: MoveId, variant: FigureVariant): string {
  return `posters/${getBaseName(moveId, variant)}.webp`;
}

/** One-sided moves have a mirrored loop for the `left` side. */
export function getLoopId(moveId: MoveId, variant: FigureVariant, side?: 'left' | 'right'): string {
  return `loops/${getBaseName(moveId, variant)}${side === 'left' ? '-left' : ''}.mp4`;
}

export function getLessonLoopId(moveId: MoveId, angle: LessonAngle): string {
  return `loops/${moveId}-lesson-${angle}.mp4`;
}

/** Joined from loops on demand; not committed. */
export function getVideoId(workoutId: string): string {
  return `videos/${workoutId}.mp4`;
}

export type MusicTrack = 'upbeat' | 'steady' | 'calm' | 'warm' | 'night';

export function getMusicLoopId(track: MusicTrack): string {
  return `music/${track}.m4a`;
}

/** Joined from a music loop on demand; not committed. */
export function getMeditationAudioId(meditationId: string): string {
  return `meditations/${meditationId}.m4a`;
}
