import type { StackRoute } from '@/types/routes';

export const ALARM_RESPONSE_ROUTES: StackRoute[] = [];
