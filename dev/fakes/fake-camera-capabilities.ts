import type { CameraCapabilities } from '@/types/camera-capabilities';

export type FakeCameraCapabilities = CameraCapabilities;

export function createFakeCameraCapabilities(): FakeCameraCapabilities {
  return { fetch: () => Promise.reject(new TypeError('Network request failed')) };
}
