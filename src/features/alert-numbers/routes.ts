import type { StackRoute } from '@/types/routes';
import { AlertNumbersScreen } from './alert-numbers-screen';

export const ALERT_NUMBER_ROUTES: StackRoute[] = [{ name: 'AlertNumbers', component: AlertNumbersScreen, access: 'setup' }];
