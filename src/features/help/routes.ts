import type { StackRoute } from '@/types/routes';
import { HelpScreen } from './help-screen';

export const HELP_ROUTES: StackRoute[] = [{ name: 'Help', component: HelpScreen, access: 'panel' }];
