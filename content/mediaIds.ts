import type { MoveId } from './moves/moveIds';

// A media id is the file's path relative to the media directory.

export type FigureVariant = 'standard' | 'pregnant';

export interface Figure {
  /** Selects her features, outfit and build. See `createAppearance`. */
  appearanceIndex: number;
  variant: FigureVariant;
}

export type LessonView = 'set-up' | 'slow-primary' | 'slow-secondary' | 'mistake';

/** One move as one figure demonstrates it. */
export interface Shot {
  moveId: MoveId;
  figure: Figure;
  /** Omitted for the move at full speed. */
  lessonView?: LessonView;
  /** The loop of the `left` side is mirrored. */
  side?: 'left' | 'right';
}

function addVariantSuffix(name: string, variant: FigureVariant): string {
  return variant === 'pregnant' ? `${name}-pregnant` : name;
}

export function getGifId(moveId: MoveId, variant: FigureVariant): string {
  return `gifs/${addVariantSuffix(moveId, variant)}.gif`;
}

export function getPosterId(moveId: MoveId, variant: FigureVariant): string {
  return `posters/${addVariantSuffix(moveId, variant)}.webp`;
}

function getShotPath({ moveId, figure, lessonView }: Shot): string {
  const directory = addVariantSuffix(`instructor-${figure.appearanceIndex}`, figure.variant);
  return `${directory}/${moveId}${lessonView ? `-${lessonView}` : ''}`;
}

export function getShotGifId(shot: Shot): string {
  return `gifs/${getShotPath(shot)}.gif`;
}

export function getShotPosterId(shot: Shot): string {
  return `posters/${getShotPath(shot)}.webp`;
}

export function getLoopId(shot: Shot): string {
  return `loops/${getShotPath(shot)}${shot.side === 'left' ? '-left' : ''}.mp4`;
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
