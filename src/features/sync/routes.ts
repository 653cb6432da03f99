import type { StackRoute } from '@/types/routes';

export const SYNC_ROUTES: StackRoute[] = [];
