import { createHash } from 'node:crypto';

/** Returns the first 64 bits of the SHA-256 of `data`, in hexadecimal. */
export function getContentHash(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex').slice(0, 16);
}
