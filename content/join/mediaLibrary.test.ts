import { createTempDirectory } from '@/test/support/tempDirectory';

import { createMediaLibrary } from './mediaLibrary';

const SOURCE_FILES = { 'squat.mp4': 'frames', 'music.m4a': 'notes' };

function createLibrary(files, durationSeconds = 30) {
  const plan = { clips: [{ loopId: 'squat.mp4', durationSeconds }], musicId: 'music.m4a', durationSeconds };
  return createMediaLibrary(createTempDirectory(files), new Map([['video.mp4', plan]]));
}

it('reports the missing sources of a joined file', () => {
  expect(createLibrary({ 'music.m4a': 'notes' }).findMissingFiles('video.mp4')).toEqual(['squat.mp4']);
});

it('prefers an existing file to a plan for the same id', () => {
  expect(createLibrary({ 'video.mp4': 'filmed' }).isJoined('video.mp4')).toBe(false);
});

describe('the hash of a joined file', () => {
  const originalHash = createLibrary(SOURCE_FILES).getHash('video.mp4');

  it('is the same for the same inputs in another directory', () => {
    expect(createLibrary(SOURCE_FILES).getHash('video.mp4')).toBe(originalHash);
  });

  it('changes with a source loop', () => {
    const library = createLibrary({ ...SOURCE_FILES, 'squat.mp4': 'redrawn frames' });
    expect(library.getHash('video.mp4')).not.toBe(originalHash);
  });

  it('changes with the plan', () => {
    expect(createLibrary(SOURCE_FILES, 45).getHash('video.mp4')).not.toBe(originalHash);
  });
});
