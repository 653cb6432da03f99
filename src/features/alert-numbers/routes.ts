import type { StackRoute } from '@/types/routes';

export const ALERT_NUMBER_ROUTES: StackRoute[] = [];
