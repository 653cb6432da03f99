import type { ReactNode } from 'react';
import { App } from '@/app/app';
import { devCapabilities } from './dev-capabilities';
import { devDatabase } from './dev-database';
import { DevOverlay } from './overlay/dev-overlay';
import { useDevPhoneStore } from './overlay/dev-phone-store';

export function DevApp(): ReactNode {
  const restartCount = useDevPhoneStore(state => state.restartCount);

  return (
    <>
      <App key={restartCount} capabilities={devCapabilities} openDatabase={() => devDatabase} />
      <DevOverlay />
    </>
  );
}
