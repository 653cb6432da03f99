import type { StackRoute } from '@/types/routes';

export const PROFILE_ROUTES: StackRoute[] = [];
