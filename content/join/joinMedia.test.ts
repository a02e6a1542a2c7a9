import path from 'node:path';

import { buildMusicLoop, buildVideoLoop, getPacketLabel } from '@/test/support/mediaFixtures';
import { createTempDirectory } from '@/test/support/tempDirectory';

import { joinMedia } from './joinMedia';
import { planMeditationAudio, planWorkoutVideo } from './joinPlan';
import { readAudioTrack, readVideoTrack } from './readTrack';

// Timeline: get ready 0-10 s, squat 10-13 s, rest 13-15 s, lunge 15-19 s.
const SQUAT = { order: 1, moveId: 'squat', seconds: 3, restSeconds: 2 };
const LUNGE = { order: 2, moveId: 'lunge', reps: 2, secondsPerRep: 2, restSeconds: 0 };

function planVideo(exercises) {
  return planWorkoutVideo(exercises, ({ moveId }) => `${moveId}.mp4`, 'music.m4a');
}

async function joinFixtures(plan) {
  const directory = createTempDirectory({
    'squat.mp4': await buildVideoLoop('squat', 40),
    'lunge.mp4': await buildVideoLoop('lunge', 30),
    'mismatched.mp4': await buildVideoLoop('mismatched', 30, 40),
    'music.m4a': await buildMusicLoop(['priming', 'a', 'b', 'c']),
  });
  const outputPath = path.join(directory, 'joined.mp4');
  await joinMedia(plan, directory, outputPath);
  return outputPath;
}

function getEndSeconds({ packets }) {
  return packets.at(-1).timestamp + packets.at(-1).duration;
}

describe('a joined workout video', () => {
  let video;
  let audio;
  const getFrameLabel = (frameIndex) => getPacketLabel(video.packets[frameIndex]);

  beforeAll(async () => {
    const outputPath = await joinFixtures(planVideo([LUNGE, SQUAT]));
    video = await readVideoTrack(outputPath);
    audio = await readAudioTrack(outputPath);
  });

  it('has 25 frames for each second of the timeline', () => {
    expect(video.packets).toHaveLength(19 * 25);
    expect(getEndSeconds(video)).toBeCloseTo(19, 6);
  });

  it('restarts the loop on the first frame of each work segment', () => {
    expect([getFrameLabel(10 * 25), getFrameLabel(15 * 25)]).toEqual(['squat0', 'lunge0']);
  });

  it('repeats a loop that is shorter than its segment', () => {
    expect([getFrameLabel(39), getFrameLabel(40)]).toEqual(['squat39', 'squat0']);
  });

  it('cuts mid-loop to the upcoming move when a rest starts', () => {
    expect([getFrameLabel(13 * 25 - 1), getFrameLabel(13 * 25)]).toEqual(['squat34', 'lunge0']);
  });

  it('has a keyframe at the start of each segment', () => {
    const frameTypes = [0, 10, 13, 15].map((seconds) => video.packets[seconds * 25].type);
    expect(frameTypes).toEqual(['key', 'key', 'key', 'key']);
  });

  it('has sound for its whole length', () => {
    expect(getEndSeconds(audio)).toBeCloseTo(19, 3);
  });

  it('omits the priming packet when the music repeats', () => {
    expect(audio.packets.slice(0, 7).map(getPacketLabel)).toEqual(['priming', 'a', 'b', 'c', 'a', 'b', 'c']);
  });
});

it('joins a meditation track of the listed minutes', async () => {
  const outputPath = await joinFixtures(planMeditationAudio(2, 'music.m4a'));
  expect(getEndSeconds(await readAudioTrack(outputPath))).toBeCloseTo(120, 3);
});

it('rejects loops that were encoded with different parameters', async () => {
  const plan = planVideo([SQUAT, { ...LUNGE, moveId: 'mismatched' }]);
  await expect(joinFixtures(plan)).rejects.toThrow('Cannot join mismatched.mp4 to squat.mp4');
});
