import { hashString } from '@/domain/hash';

/** A file name for `url`. A published address changes with its content, so a cached file is never stale. */
export function getCacheKey(url: string): string {
  const fileName = /([\w.-]{0,60})(\?.*)?$/.exec(url)?.[1] ?? '';
  return `${hashString(url)}-${fileName}`;
}
