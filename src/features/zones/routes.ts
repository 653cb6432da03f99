import type { StackRoute } from '@/types/routes';
import { ZoneEditScreen } from './zone-edit-screen';

export const ZONE_ROUTES: StackRoute[] = [{ name: 'ZoneEdit', component: ZoneEditScreen, access: 'setup' }];
