import type { StackRoute } from '@/types/routes';

export const SCHEDULE_ROUTES: StackRoute[] = [];
