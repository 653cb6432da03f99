import type { FakePlayerState } from './fake-camera-player';
import type { FakeGallery } from './fake-gallery';
import type { FakeLocalNetwork } from './fake-local-network';
import type { FakeSnapshotStore } from './fake-snapshot-store';
import type { CameraCapabilities } from '@/types/camera-capabilities';
import { createFakeCameraPlayer } from './fake-camera-player';
import { createFakeGallery } from './fake-gallery';
import { createFakeLocalNetwork } from './fake-local-network';
import { createFakeSnapshotStore } from './fake-snapshot-store';

export type FakeCameraCapabilities = CameraCapabilities & {
  localNetwork: FakeLocalNetwork;
  snapshotStore: FakeSnapshotStore;
  gallery: FakeGallery;
  playerState: FakePlayerState;
};

export function createFakeCameraCapabilities(): FakeCameraCapabilities {
  return {
    ...createFakeCameraPlayer(),
    fetch: () => Promise.reject(new TypeError('fetch failed: connection refused')),
    localNetwork: createFakeLocalNetwork(),
    snapshotStore: createFakeSnapshotStore(),
    gallery: createFakeGallery(),
  };
}
