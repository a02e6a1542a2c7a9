import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

// Valid MP4 containers whose packets hold a text label in place of coded media. Joining never decodes a
// packet, so the labels show exactly which packets it copied.

const FIXTURE_SAMPLE_RATE = 32_000;
export const FIXTURE_GLOBAL_GAIN = 100;

/** The start of a mono AAC packet, which a fade rewrites. */
const PACKET_HEADER = [0, FIXTURE_GLOBAL_GAIN << 1];

function createPacketData(label: string): Uint8Array {
  return Uint8Array.of(...PACKET_HEADER, ...Buffer.from(label));
}

export function getPacketLabel(packet: EncodedPacket): string {
  return Buffer.from(packet.data).toString('utf8', PACKET_HEADER.length);
}

export function getGlobalGain(packet: EncodedPacket): number {
  return Buffer.from(packet.data).readUInt16BE() >> 1;
}

/** Returns a 25 fps video loop whose frames are labelled `${name}0`, `${name}1` and so on. */
export async function buildVideoLoop(name: string, frameCount: number, avcLevel = 31): Promise<Uint8Array> {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('avc');
  const decoderConfig = {
    codec: `avc1.6400${avcLevel.toString(16)}`,
    codedWidth: 960,
    codedHeight: 720,
    description: Uint8Array.of(1, 0x64, 0, avcLevel, 0xff, 0xe0, 0),
  };
  output.addVideoTrack(source, { frameRate: 25 });
  await output.start();
  for (let index = 0; index < frameCount; index++) {
    const data = createPacketData(`${name}${index}`);
    await source.add(new EncodedPacket(data, index === 0 ? 'key' : 'delta', index / 25, 1 / 25), {
      decoderConfig,
    });
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}

/** Returns an AAC loop with one packet for each of `labels`. */
export async function buildMusicLoop(labels: string[]): Promise<Uint8Array> {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new EncodedAudioPacketSource('aac');
  const decoderConfig = {
    codec: 'mp4a.40.2',
    sampleRate: FIXTURE_SAMPLE_RATE,
    numberOfChannels: 1,
    description: Uint8Array.of(0x12, 0x88),
  };
  const packetSeconds = 1024 / FIXTURE_SAMPLE_RATE;
  output.addAudioTrack(source);
  await output.start();
  for (const [index, label] of labels.entries()) {
    const data = createPacketData(label);
    await source.add(new EncodedPacket(data, 'key', index * packetSeconds, packetSeconds), { decoderConfig });
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}
