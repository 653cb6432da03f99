import type { StackRoute } from '@/types/routes';
import { ContactIdScreen } from './contact-id-screen';

export const CONTACT_ID_ROUTES: StackRoute[] = [{ name: 'ContactId', component: ContactIdScreen, access: 'setup' }];
