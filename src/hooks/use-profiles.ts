import type { CommandProfile } from '@/types/profile';
import { listProfiles } from '@/lib/services/profile/profile-query.service';
import { useDatabaseQuery } from './use-database-query';

export function useProfiles(): CommandProfile[] {
  return useDatabaseQuery(['profiles'], listProfiles);
}
