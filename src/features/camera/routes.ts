import type { StackRoute } from '@/types/routes';

export const CAMERA_ROUTES: StackRoute[] = [];
