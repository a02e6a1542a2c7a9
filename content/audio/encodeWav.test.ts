import { encodeWav } from './encodeWav';

describe('encodeWav', () => {
  it('writes little-endian 16-bit samples after the header', () => {
    expect(
      encodeWav(Float32Array.of(0, 1, -1))
        .subarray(44)
        .toString('hex'),
    ).toBe('0000ff7f0180');
  });

  it('rejects a sample that would clip', () => {
    expect(() => encodeWav(Float32Array.of(1.1))).toThrow(/out of range/);
  });
});
