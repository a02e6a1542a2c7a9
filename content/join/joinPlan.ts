import type { Exercise } from '@/domain/catalog/schema';
import { buildTimeline, getTimelineSeconds } from '@/domain/player/timeline';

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
  durationSeconds: number;
}

/** Plans one clip per timeline segment, so that the player's chapters match the video to the frame. */
export function planWorkoutVideo(
  exercises: Exercise[],
  getLoopId: (exercise: Exercise) => string,
  musicId: string,
): JoinPlan {
  const segments = buildTimeline([...exercises].sort((first, second) => first.order - second.order));
  return {
    clips: segments.map(({ exercise, durationSeconds }) => ({
      loopId: getLoopId(exercise),
      durationSeconds,
    })),
    musicId,
    durationSeconds: getTimelineSeconds(segments),
  };
}

export function planMeditationAudio(minutes: number, musicId: string): JoinPlan {
  return { clips: [], musicId, durationSeconds: minutes * 60 };
}

/** Returns the distinct media ids that `plan` reads. */
export function getSourceIds(plan: JoinPlan): string[] {
  return [...new Set(plan.clips.map((clip) => clip.loopId)), plan.musicId];
}
