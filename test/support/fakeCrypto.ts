import { createHash } from 'node:crypto';

// The part of expo-crypto that the app uses. Its native modules digest UTF-8 bytes and return hexadecimal.
export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digestStringAsync(algorithm, text) {
  return createHash(algorithm).update(text, 'utf8').digest('hex');
}
