import type { StackRoute } from '@/types/routes';
import { SchedulesScreen } from './schedules-screen';

export const SCHEDULE_ROUTES: StackRoute[] = [{ name: 'Schedules', component: SchedulesScreen, access: 'setup' }];
