import type { StackRoute } from '@/types/routes';
import { PANEL_ROUTES } from '@/features/panels/routes';

export const STACK_ROUTES: StackRoute[] = [
  ...PANEL_ROUTES,
];
