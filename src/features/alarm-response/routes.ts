import type { StackRoute } from '@/types/routes';
import { AlarmResponseScreen } from './alarm-response-screen';
import { EmergencyDetailsScreen } from './emergency-details-screen';

export const ALARM_RESPONSE_ROUTES: StackRoute[] = [
  { name: 'AlarmResponse', component: AlarmResponseScreen, access: 'panel' },
  { name: 'EmergencyDetails', component: EmergencyDetailsScreen, access: 'panel' },
];
