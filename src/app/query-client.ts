import { MutationCache, QueryClient } from '@tanstack/react-query';
import { showNotice } from '@/components/ui';
import { CancellationError } from '@/lib/errors';
import { describeError } from '@/lib/i18n/describe-error';

function showErrorNotice(error: Error): void {
  if (!(error instanceof CancellationError)) {
    showNotice({ tone: 'danger', message: describeError(error) });
  }
}

/** Queries are local and indexed, so every mutation refreshes all of them, and none outlives its screen. */
export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: showErrorNotice,
      onSettled: () => void queryClient.invalidateQueries(),
    }),
  });
  return queryClient;
}
