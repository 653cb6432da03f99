import type { Command } from '@/lib/database/schema';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { findCommand } from '@/lib/services/command/command-query.service';

export function useCommand(commandId: string): Command | null {
  return useDatabaseQuery(['command', commandId], database => findCommand(database, commandId));
}
