import { readFileSync } from 'node:fs';
import path from 'node:path';

import { BufferSource, Input, MP4 } from 'mediabunny';

import { getMusicLoopId } from '../mediaIds';
import { CUES, renderCue } from './cues';
import { encodeWav } from './encodeWav';
import { MUSIC_TRACKS, SCORES } from './scores';
import { countLoopSamples } from './scoreTiming';
import { AAC_FRAME_SAMPLES } from './signal';

function readAudioTrack(track) {
  const file = readFileSync(path.join(__dirname, '../media', getMusicLoopId(track)));
  return new Input({ formats: [MP4], source: new BufferSource(file) }).getPrimaryAudioTrack();
}

describe.each(MUSIC_TRACKS)('the committed %s loop', (track) => {
  it('is mono AAC-LC at 44.1 kHz', async () => {
    const audioTrack = await readAudioTrack(track);

    expect(await audioTrack.getDecoderConfig()).toMatchObject({
      codec: 'mp4a.40.2',
      numberOfChannels: 1,
      sampleRate: 44_100,
    });
  });

  it('has one packet per frame of its score, plus a priming packet', async () => {
    const audioTrack = await readAudioTrack(track);

    const { packetCount } = await audioTrack.computePacketStats();

    expect(packetCount).toBe(countLoopSamples(SCORES[track]) / AAC_FRAME_SAMPLES + 1);
  });
});

describe.each(Object.keys(CUES))('the committed %s cue', (cueName) => {
  const file = readFileSync(path.join(__dirname, '../../assets/sounds', `${cueName}.wav`));

  it('matches the output of renderCue', () => {
    expect(file.equals(encodeWav(renderCue(CUES[cueName])))).toBe(true);
  });

  it('is smaller than 20,000 bytes', () => {
    expect(file.length).toBeLessThan(20_000);
  });
});
