import type { StackRoute } from '@/types/routes';
import { RfidCardsScreen } from './rfid-cards-screen';

export const RFID_CARD_ROUTES: StackRoute[] = [{ name: 'RfidCards', component: RfidCardsScreen, access: 'setup' }];
