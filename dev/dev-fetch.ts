import { FAKE_CAMERA_ORIGIN } from './camera-server/camera-addresses';

/** Makes a scan slow enough to show its progress. */
const REFUSAL_DELAY_MS = 200;

/** Reaches only the fake camera, so that a scan touches no other device or local service. */
export async function fetchFromFakeCamera(url: string, init: RequestInit): Promise<Response> {
  if (new URL(url).origin === FAKE_CAMERA_ORIGIN) {
    return fetch(url, init);
  }
  await new Promise(resolve => setTimeout(resolve, REFUSAL_DELAY_MS));
  throw new TypeError(`fetch failed: the origin must be ${FAKE_CAMERA_ORIGIN}`);
}
