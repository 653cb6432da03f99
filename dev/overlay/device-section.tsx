import type { ReactNode } from 'react';

export function DeviceSection(): ReactNode {
  return null;
}
