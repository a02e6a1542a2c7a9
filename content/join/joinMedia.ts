import {
  EncodedAudioPacketSource,
  EncodedVideoPacketSource,
  FilePathTarget,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

import { buildAudioTrack, buildVideoTrack } from './buildTracks';
import type { JoinPlan } from './joinPlan';
import { FRAMES_PER_SECOND } from '../figure/encoding/frameRate';

/** Writes the MP4 that `plan` describes to `outputPath`, from the loops in `mediaDirectory`. */
export async function joinMedia(plan: JoinPlan, mediaDirectory: string, outputPath: string): Promise<void> {
  const video = await buildVideoTrack(plan.clips, mediaDirectory);
  const audio = await buildAudioTrack(plan, mediaDirectory);

  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new FilePathTarget(outputPath),
  });
  const videoSource = new EncodedVideoPacketSource('avc');
  const audioSource = new EncodedAudioPacketSource('aac');
  if (video) output.addVideoTrack(videoSource, { frameRate: FRAMES_PER_SECOND });
  output.addAudioTrack(audioSource);

  // Interleaving the tracks by timestamp lets a player stream the file sequentially.
  const interleavedPackets = [
    ...(video?.packets ?? []).map((packet) => ({ packet, isVideo: true })),
    ...audio.packets.map((packet) => ({ packet, isVideo: false })),
  ].sort((first, second) => first.packet.timestamp - second.packet.timestamp);

  await output.start();
  for (const { packet, isVideo } of interleavedPackets) {
    if (isVideo) {
      await videoSource.add(packet, { decoderConfig: video?.decoderConfig });
    } else {
      await audioSource.add(packet, { decoderConfig: audio.decoderConfig });
    }
  }
  await output.finalize();
}
