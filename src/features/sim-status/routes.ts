import type { StackRoute } from '@/types/routes';

export const SIM_STATUS_ROUTES: StackRoute[] = [];
