import type { CommandProfile } from '@/types/profile';
import { getProfile } from '@/lib/services/profile/profile-query.service';
import { useDatabaseQuery } from './use-database-query';

export function useProfile(profileId: string): CommandProfile {
  return useDatabaseQuery(['profile', profileId], database => getProfile(database, profileId));
}
