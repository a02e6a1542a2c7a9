import { readFile } from 'node:fs/promises';

import { BufferSource, EncodedPacketSink, Input, MP4, type EncodedPacket, type InputTrack } from 'mediabunny';

export interface EncodedTrack<DecoderConfig> {
  packets: EncodedPacket[];
  decoderConfig: DecoderConfig;
}

async function openInput(filePath: string): Promise<Input> {
  return new Input({ source: new BufferSource(await readFile(filePath)), formats: [MP4] });
}

async function readPackets(track: InputTrack): Promise<EncodedPacket[]> {
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    packets.push(packet);
  }
  return packets;
}

export async function readVideoTrack(filePath: string): Promise<EncodedTrack<VideoDecoderConfig>> {
  const input = await openInput(filePath);
  const track = await input.getPrimaryVideoTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig?.codec.startsWith('avc1')) {
    throw new Error(`Expected an H.264 video track in ${filePath}`);
  }
  return { packets: await readPackets(track), decoderConfig };
}

export async function readAudioTrack(filePath: string): Promise<EncodedTrack<AudioDecoderConfig>> {
  const input = await openInput(filePath);
  const track = await input.getPrimaryAudioTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig?.codec.startsWith('mp4a')) {
    throw new Error(`Expected an AAC audio track in ${filePath}`);
  }
  return { packets: await readPackets(track), decoderConfig };
}
