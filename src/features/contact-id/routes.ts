import type { StackRoute } from '@/types/routes';

export const CONTACT_ID_ROUTES: StackRoute[] = [];
