import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { EncodedPacket } from 'mediabunny';

import type { Clip } from './joinPlan';
import { readAudioTrack, readVideoTrack, type EncodedTrack } from './readTrack';

export const FRAMES_PER_SECOND = 25;
const SAMPLES_PER_AAC_PACKET = 1024;

function repeatPackets(packets: EncodedPacket[], packetCount: number): EncodedPacket[] {
  const repeatCount = Math.ceil(packetCount / packets.length);
  return Array.from({ length: repeatCount }, () => packets)
    .flat()
    .slice(0, packetCount);
}

/**
 * Concatenates `clips` without re-encoding, or returns null if there are none. A loop starts with a
 * keyframe and has no B-frames, so it can be cut after any frame.
 */
export async function buildVideoTrack(
  clips: Clip[],
  mediaDirectory: string,
): Promise<EncodedTrack<VideoDecoderConfig> | null> {
  const [firstClip] = clips;
  if (!firstClip) return null;

  const { decoderConfig } = await readVideoTrack(path.join(mediaDirectory, firstClip.loopId));
  const frames: EncodedPacket[] = [];
  for (const { loopId, durationSeconds } of clips) {
    const loop = await readVideoTrack(path.join(mediaDirectory, loopId));
    if (!isDeepStrictEqual(loop.decoderConfig, decoderConfig)) {
      throw new Error(`Cannot join ${loopId} to ${firstClip.loopId}: their H.264 parameters differ`);
    }
    frames.push(...repeatPackets(loop.packets, durationSeconds * FRAMES_PER_SECOND));
  }

  const packets = frames.map((frame, index) =>
    frame.clone({ timestamp: index / FRAMES_PER_SECOND, duration: 1 / FRAMES_PER_SECOND }),
  );
  return { packets, decoderConfig };
}

/** Repeats the AAC loop at `musicPath` for exactly `durationSeconds`, without re-encoding. */
export async function buildAudioTrack(
  musicPath: string,
  durationSeconds: number,
): Promise<EncodedTrack<AudioDecoderConfig>> {
  const { packets: loopPackets, decoderConfig } = await readAudioTrack(musicPath);
  const packetSeconds = SAMPLES_PER_AAC_PACKET / decoderConfig.sampleRate;
  const packetCount = Math.ceil((durationSeconds * decoderConfig.sampleRate) / SAMPLES_PER_AAC_PACKET);

  // The first packet only primes the decoder. Repeating it would insert a gap at every loop boundary.
  const repeatedPackets = [
    ...loopPackets.slice(0, 1),
    ...repeatPackets(loopPackets.slice(1), packetCount - 1),
  ];
  const packets = repeatedPackets.map((packet, index) => {
    const timestamp = index * packetSeconds;
    return packet.clone({ timestamp, duration: Math.min(packetSeconds, durationSeconds - timestamp) });
  });
  return { packets, decoderConfig };
}
