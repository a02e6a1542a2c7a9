import path from 'node:path';

import {
  buildMusicLoop,
  buildVideoLoop,
  FIXTURE_GLOBAL_GAIN,
  getGlobalGain,
  getPacketLabel,
} from '@/test/support/mediaFixtures';
import { createTempDirectory } from '@/test/support/tempDirectory';

import { joinMedia } from './joinMedia';
import { planMeditationAudio, planWorkoutVideo } from './joinPlan';
import { readAudioTrack, readVideoTrack } from './readTrack';

// Timeline: get ready 0-10 s, squat 10-13 s, rest 13-15 s, lunge 15-19 s.
const SQUAT = { order: 1, moveId: 'squat', seconds: 3, restSeconds: 2 };
const LUNGE = { order: 2, moveId: 'lunge', reps: 2, secondsPerRep: 2, restSeconds: 0 };

const AUDIO_PACKET_SECONDS = 0.032;

function planVideo(exercises, cueSeconds = 10) {
  return planWorkoutVideo(exercises, ({ moveId }) => `${moveId}.mp4`, {
    musicId: 'music.m4a',
    seconds: cueSeconds,
  });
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
    expect(audio.packets.slice(0, 7).map(getPacketLabel)).toEqual(['a', 'b', 'c', 'a', 'b', 'c', 'a']);
  });

  it.each([
    [0, -60],
    [2, 0],
    [12, 0],
    [16, -12],
    [18.99, -60],
  ])('at %d s has the music at %i dB', (seconds, decibels) => {
    const packet = audio.packets[Math.floor(seconds / AUDIO_PACKET_SECONDS)];
    expect((getGlobalGain(packet) - FIXTURE_GLOBAL_GAIN) * 1.5).toBe(decibels);
  });
});

it.each([
  [1, 'b'],
  [-1, 'c'],
])('a cue %i packets from the first exercise starts the music on packet %s', async (packetOffset, label) => {
  const outputPath = await joinFixtures(planVideo([SQUAT], 10 + packetOffset * AUDIO_PACKET_SECONDS));
  const { packets } = await readAudioTrack(outputPath);
  expect(getPacketLabel(packets[0])).toBe(label);
});

it('joins a meditation track of the listed minutes', async () => {
  const outputPath = await joinFixtures(planMeditationAudio(2, 'music.m4a'));
  expect(getEndSeconds(await readAudioTrack(outputPath))).toBeCloseTo(120, 3);
});

it('rejects loops that were encoded with different parameters', async () => {
  const plan = planVideo([SQUAT, { ...LUNGE, moveId: 'mismatched' }]);
  await expect(joinFixtures(plan)).rejects.toThrow('Cannot join mismatched.mp4 to squat.mp4');
});
