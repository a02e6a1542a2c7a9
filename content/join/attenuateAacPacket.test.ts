import { attenuateAacPacket } from './attenuateAacPacket';

/** The bit after `global_gain` is set, to show that it is preserved. */
const createPacket = (globalGain) => Uint8Array.of(globalGain >> 7, (globalGain << 1) | 1, 0xab);

it.each([
  [1, 130],
  [0.5, 126],
  [0, 90],
])('a gain of %d changes a global_gain of 130 to %i', (gain, globalGain) => {
  expect(attenuateAacPacket(createPacket(130), gain)).toEqual(createPacket(globalGain));
});

it('clamps global_gain at 0', () => {
  expect(attenuateAacPacket(createPacket(3), 0)).toEqual(createPacket(0));
});

it('rejects a stereo packet', () => {
  expect(() => attenuateAacPacket(Uint8Array.of(0x21, 0), 0.5)).toThrow('received id 1');
});
