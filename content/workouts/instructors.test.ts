import path from 'node:path';

import { exercises, getExerciseLoopId, workouts } from '.';

const videos = workouts.filter((workout) => workout.format === 'video');
const getInstructorName = (mediaId) => path.basename(path.dirname(mediaId));

it('shows the instructor of its poster in every clip of a video', () => {
  const mismatchedExercises = videos.flatMap((video) =>
    exercises
      .filter((exercise) => exercise.workoutId === video.id)
      .filter(
        (exercise) => getInstructorName(getExerciseLoopId(exercise)) !== getInstructorName(video.posterId),
      ),
  );
  expect(mismatchedExercises).toEqual([]);
});

it('has five instructors across the workout videos', () => {
  const posterIds = videos.filter((video) => !video.isMasterClass).map((video) => video.posterId);
  expect(new Set(posterIds.map(getInstructorName)).size).toBe(5);
});

it('has a pregnant instructor in exactly the pregnancy videos', () => {
  expect(videos.filter((video) => getInstructorName(video.posterId).endsWith('-pregnant'))).toEqual(
    videos.filter((video) => video.style === 'pregnancy'),
  );
});
