import type { StackRoute } from '@/types/routes';
import { SimStatusScreen } from './sim-status-screen';

export const SIM_STATUS_ROUTES: StackRoute[] = [
  { name: 'SimStatus', component: SimStatusScreen, access: 'panel' },
];
