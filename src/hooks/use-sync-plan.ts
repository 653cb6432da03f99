import type { SyncPlan, SyncScope } from '@/lib/services/setup/sync.service';
import { useQuery } from '@tanstack/react-query';
import { planSync } from '@/lib/services/setup/sync.service';
import { useDependencies } from './use-dependencies';

/** Undefined until the first read, which is asynchronous because the split depends on the password's length. */
export function useSyncPlan(scope: SyncScope): SyncPlan | undefined {
  const dependencies = useDependencies();
  return useQuery({ queryKey: ['sync-plan', scope], queryFn: () => planSync(dependencies, scope), throwOnError: true }).data;
}
