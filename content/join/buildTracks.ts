import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { EncodedPacket } from 'mediabunny';

import { getFadeOutGain } from '@/domain/player/musicFade';

import { attenuateAacPacket } from './attenuateAacPacket';
import type { Clip, JoinPlan } from './joinPlan';
import { readAudioTrack, readVideoTrack, type EncodedTrack } from './readTrack';
import { FRAMES_PER_SECOND } from '../figure/encoding/frameRate';

const SAMPLES_PER_AAC_PACKET = 1024;
/** Also hides the first packet, which decodes wrongly without the one before it. */
const FADE_IN_SECONDS = 1;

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

function getFadeInGain(elapsedSeconds: number): number {
  return Math.min(1, elapsedSeconds / FADE_IN_SECONDS) ** 2;
}

/** Repeats the plan's AAC loop for exactly its duration and fades both ends, without re-encoding. */
export async function buildAudioTrack(
  { musicId, musicStartSeconds, durationSeconds }: JoinPlan,
  mediaDirectory: string,
): Promise<EncodedTrack<AudioDecoderConfig>> {
  const { packets: filePackets, decoderConfig } = await readAudioTrack(path.join(mediaDirectory, musicId));
  const packetSeconds = SAMPLES_PER_AAC_PACKET / decoderConfig.sampleRate;
  const packetCount = Math.ceil((durationSeconds * decoderConfig.sampleRate) / SAMPLES_PER_AAC_PACKET);

  // The first packet only primes the decoder. Repeating it would insert a gap at every loop boundary.
  const loopPackets = filePackets.slice(1);
  const startIndex = Math.round(musicStartSeconds / packetSeconds) % loopPackets.length;
  const rotatedPackets = [...loopPackets.slice(startIndex), ...loopPackets.slice(0, startIndex)];
  const packets = repeatPackets(rotatedPackets, packetCount).map((packet, index) => {
    const timestamp = index * packetSeconds;
    const secondsLeft = durationSeconds - timestamp;
    return packet.clone({
      data: attenuateAacPacket(packet.data, getFadeInGain(timestamp) * getFadeOutGain(secondsLeft)),
      timestamp,
      duration: Math.min(packetSeconds, secondsLeft),
    });
  });
  return { packets, decoderConfig };
}
