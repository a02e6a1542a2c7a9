import { TEST_PORTS } from './testStack';

export function requestUploads(credentials, method, path, body = undefined) {
  return fetch(`http://127.0.0.1:${TEST_PORTS.media}/uploads${path}`, {
    method,
    body,
    headers: { Authorization: `Bearer ${credentials?.idToken}` },
  });
}

/** Returns the photo's id. */
export async function uploadProgressPhoto(owner) {
  return (await requestUploads(owner, 'POST', '?mimeType=image/jpeg&kind=coach', 'photo')).text();
}
