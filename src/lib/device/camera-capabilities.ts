import type { CameraCapabilities } from '@/types/camera-capabilities';

export const cameraCapabilities: CameraCapabilities = { fetch };
