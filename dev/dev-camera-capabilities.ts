import type { CameraCapabilities } from '@/types/camera-capabilities';
import { createFakeCameraCapabilities } from './fakes/fake-camera-capabilities';

export const devCameraCapabilities: CameraCapabilities = createFakeCameraCapabilities();
