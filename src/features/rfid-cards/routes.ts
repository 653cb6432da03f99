import type { StackRoute } from '@/types/routes';

export const RFID_CARD_ROUTES: StackRoute[] = [];
