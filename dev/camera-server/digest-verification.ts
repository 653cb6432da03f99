import type { CameraRequest, CameraResponse } from './camera-types';
import type { Login } from '@/lib/camera/http-authentication';
import { createHash, randomUUID } from 'node:crypto';

const REALM = 'Fake camera';
const NONCE = randomUUID();

export const DIGEST_CHALLENGE: CameraResponse = {
  status: 401,
  headers: { 'WWW-Authenticate': `Digest realm="${REALM}", qop="auth", nonce="${NONCE}"` },
};

function hashFields(...fields: string[]): string {
  return createHash('md5').update(fields.join(':')).digest('hex');
}

/** Shares no code with the app's client, so that a mistake in one fails against the other. */
export function hasValidDigest({ method, url, headers }: CameraRequest, { username, password }: Login): boolean {
  const readParameter = (name: string): string => new RegExp(`\\b${name}="?([^",]*)`).exec(headers.authorization ?? '')?.[1] ?? '';
  const loginHash = hashFields(username, REALM, password);
  const requestHash = hashFields(method, url.pathname + url.search);
  return readParameter('response') === hashFields(loginHash, NONCE, readParameter('nc'), readParameter('cnonce'), 'auth', requestHash);
}
