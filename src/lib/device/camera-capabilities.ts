import type { CameraCapabilities } from '@/types/camera-capabilities';
import { CameraPlayer } from './camera-player';
import { gallery } from './gallery';
import { localNetwork } from './local-network';
import { snapshotStore } from './snapshot-store';

/** The global `fetch` is Expo's, which streams the body and supports `redirect: 'manual'`. */
export const cameraCapabilities: CameraCapabilities = { fetch, localNetwork, snapshotStore, gallery, CameraPlayer };
