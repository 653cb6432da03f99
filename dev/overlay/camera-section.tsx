import type { ReactNode } from 'react';

export function CameraSection(): ReactNode {
  return null;
}
