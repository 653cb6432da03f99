import type { StackRoute } from '@/types/routes';

export const BACKUP_ROUTES: StackRoute[] = [];
