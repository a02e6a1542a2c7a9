/** One step of `global_gain` scales every spectral coefficient by 2^(1/4), or 1.5 dB. */
const STEPS_PER_HALVING = 4;
/** 60 dB. The scale factors are coded relative to `global_gain`, and more could make one negative. */
const MAX_STEP_COUNT = 40;
const SINGLE_CHANNEL_ELEMENT_ID = 0;

/**
 * Returns a copy of a mono AAC-LC packet whose amplitude is scaled by `gain`, from 0 to 1, without decoding it.
 * The packet starts with a 3-bit element id, a 4-bit instance tag and the 8-bit `global_gain`.
 */
export function attenuateAacPacket(data: Uint8Array, gain: number): Uint8Array {
  const packet = Uint8Array.from(data);
  const view = new DataView(packet.buffer);
  const header = view.getUint16(0);
  const elementId = header >> 13;
  if (elementId !== SINGLE_CHANNEL_ELEMENT_ID) {
    throw new Error(
      `Expected an AAC packet that starts with a single channel element, received id ${elementId}`,
    );
  }
  const globalGain = (header >> 1) & 0xff;
  const stepCount = Math.min(Math.round(-Math.log2(gain) * STEPS_PER_HALVING), MAX_STEP_COUNT, globalGain);
  view.setUint16(0, header - (stepCount << 1));
  return packet;
}
