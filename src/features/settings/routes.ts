import type { StackRoute } from '@/types/routes';

export const SETTINGS_ROUTES: StackRoute[] = [];
