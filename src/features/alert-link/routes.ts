import type { StackRoute } from '@/types/routes';

export const ALERT_LINK_ROUTES: StackRoute[] = [];
