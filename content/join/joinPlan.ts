import type { Exercise } from '@/domain/catalog/schema';
import { buildTimeline, GET_READY_SECONDS, getTimelineSeconds } from '@/domain/player/timeline';

/** A video loop, repeated from its first frame and cut at `durationSeconds`. */
export interface Clip {
  loopId: string;
  durationSeconds: number;
}

/** Describes one full-length file in terms of the committed loops. */
export interface JoinPlan {
  /** Empty for an audio-only file. */
  clips: Clip[];
  musicId: string;
  /** The position in the music at the start of the file. A negative one counts back from the music's end. */
  musicStartSeconds: number;
  durationSeconds: number;
}

/** The position in a music loop that plays as the first exercise starts. */
export interface MusicCue {
  musicId: string;
  seconds: number;
}

/** Plans one clip per timeline segment, so that the player's chapters match the video to the frame. */
export function planWorkoutVideo(
  exercises: Exercise[],
  getLoopId: (exercise: Exercise) => string,
  musicCue: MusicCue,
): JoinPlan {
  const segments = buildTimeline([...exercises].sort((first, second) => first.order - second.order));
  return {
    clips: segments.map(({ exercise, durationSeconds }) => ({
      loopId: getLoopId(exercise),
      durationSeconds,
    })),
    musicId: musicCue.musicId,
    musicStartSeconds: musicCue.seconds - GET_READY_SECONDS,
    durationSeconds: getTimelineSeconds(segments),
  };
}

export function planMeditationAudio(minutes: number, musicId: string): JoinPlan {
  return { clips: [], musicId, musicStartSeconds: 0, durationSeconds: minutes * 60 };
}

/** Returns the distinct media ids that `plan` reads. */
export function getSourceIds(plan: JoinPlan): string[] {
  return [...new Set(plan.clips.map((clip) => clip.loopId)), plan.musicId];
}
