import type { ReactNode } from 'react';
import { useEffect } from 'react';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { expireCommands, findNextDeadline } from '@/lib/services/command/command-state.service';

const REFRESH_INTERVAL_MS = 60_000;

/** Expires commands and refreshes time-dependent queries: at launch, at resume, at each deadline and every minute. */
export function ClockRefresh(): ReactNode {
  const nextDeadline = useDatabaseQuery(['next-deadline'], findNextDeadline);
  const { mutate: refresh } = useServiceMutation(({ database }) => expireCommands(database));

  useAppStateChange((status) => {
    if (status === 'active') {
      refresh();
    }
  });

  useEffect(() => {
    refresh();
    const interval = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [refresh]);

  useEffect(() => {
    if (nextDeadline === null) {
      return;
    }
    const timeout = setTimeout(refresh, nextDeadline - Date.now());
    return () => clearTimeout(timeout);
  }, [nextDeadline, refresh]);

  return null;
}
