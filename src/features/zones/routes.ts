import type { StackRoute } from '@/types/routes';

export const ZONE_ROUTES: StackRoute[] = [];
