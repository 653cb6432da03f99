import type { CameraCapabilities } from '@/types/camera-capabilities';
import { fetch } from 'expo/fetch';
import { CameraPlayer } from './camera-player';
import { gallery } from './gallery';
import { localNetwork } from './local-network';
import { snapshotStore } from './snapshot-store';

/** Unlike React Native's `fetch`, Expo's streams the body and supports `redirect: 'manual'`. */
export const cameraCapabilities: CameraCapabilities = { fetch, localNetwork, snapshotStore, gallery, CameraPlayer };
