import type { StackRoute } from '@/types/routes';

export const HELP_ROUTES: StackRoute[] = [];
