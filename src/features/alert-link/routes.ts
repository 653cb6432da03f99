import type { StackRoute } from '@/types/routes';
import { AlertLinkScreen } from './alert-link-screen';

export const ALERT_LINK_ROUTES: StackRoute[] = [
  { name: 'AlertLink', component: AlertLinkScreen, access: 'setup' },
];
