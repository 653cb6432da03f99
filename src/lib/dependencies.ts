import type { Database } from '@/lib/database/database';
import type { Capabilities } from '@/types/capabilities';

export type AppDependencies = Capabilities & { database: Database };
