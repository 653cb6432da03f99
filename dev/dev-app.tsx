import type { ReactNode } from 'react';
import { App } from '@/app/app';
import { devCapabilities } from './dev-capabilities';
import { devDatabase } from './dev-database';
import { DevOverlay } from './overlay/dev-overlay';

export function DevApp(): ReactNode {
  return (
    <>
      <App capabilities={devCapabilities} openDatabase={() => devDatabase} />
      <DevOverlay />
    </>
  );
}
