import type { StackRoute } from '@/types/routes';
import { SyncScreen } from './sync-screen';

export const SYNC_ROUTES: StackRoute[] = [{ name: 'Sync', component: SyncScreen, access: 'setup' }];
