import type { ReactNode } from 'react';

export function IncomingTextListener(): ReactNode {
  return null;
}
