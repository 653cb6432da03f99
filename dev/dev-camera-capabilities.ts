import type { CameraCapabilities } from '@/types/camera-capabilities';
import { Platform } from 'react-native';
import { snapshotStore } from '@/lib/device/snapshot-store';
import { browserSnapshotStore } from './browser/browser-snapshot-store';
import { FAKE_CAMERA_ORIGIN } from './camera-server/camera-addresses';
import { DevCameraPlayer } from './dev-camera-player';
import { createFakeGallery } from './fakes/fake-gallery';
import { createFakeLocalNetwork } from './fakes/fake-local-network';

/** Makes a scan slow enough to show its progress. */
const REFUSAL_DELAY_MS = 200;

/** Reaches only the fake camera, so that a scan touches no other device or local service. */
async function fetchFromFakeCamera(url: string, init: RequestInit): Promise<Response> {
  if (new URL(url).origin === FAKE_CAMERA_ORIGIN) {
    return fetch(url, init);
  }
  await new Promise(resolve => setTimeout(resolve, REFUSAL_DELAY_MS));
  throw new TypeError(`fetch failed: the origin must be ${FAKE_CAMERA_ORIGIN}`);
}

export const devCameraCapabilities = {
  fetch: fetchFromFakeCamera,
  localNetwork: createFakeLocalNetwork(),
  snapshotStore: Platform.OS === 'web' ? browserSnapshotStore : snapshotStore,
  gallery: createFakeGallery(),
  CameraPlayer: DevCameraPlayer,
} satisfies CameraCapabilities;
