import type { Camera, Panel } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { SecretStore } from '@/types/capabilities';
import type { CommandProfile } from '@/types/profile';
import { eq } from 'drizzle-orm';
import { cameras } from '@/lib/database/schema';
import { usesPlaceholder } from '@/lib/protocol/template';
import { listPanels } from '@/lib/services/panel/panel-query.service';
import { getProfile } from '@/lib/services/profile/profile-query.service';
import { getCameraCredentialsKey, getPanelPasswordKey } from '@/lib/services/security/secret.service';

export type MissingPasswords = { panels: Panel[]; cameras: Camera[] };

function requiresPassword({ templates }: CommandProfile): boolean {
  return Object.values(templates).some(template => usesPlaceholder(template, 'pwd'));
}

async function filterWithoutSecret<T extends { id: string }>(secretStore: SecretStore, records: T[], getKey: (id: string) => string): Promise<T[]> {
  const secrets = await Promise.all(records.map(record => secretStore.getSecret(getKey(record.id))));
  return records.filter((_, index) => secrets[index] === null);
}

/** Returns the panels and cameras that need a password and have none on this phone. */
export async function listMissingPasswords({ database, secretStore }: AppDependencies): Promise<MissingPasswords> {
  const protectedPanels = listPanels(database).filter(panel => requiresPassword(getProfile(database, panel.profileId)));
  const protectedCameras = database.select().from(cameras).where(eq(cameras.requiresLogin, true)).all();
  return {
    panels: await filterWithoutSecret(secretStore, protectedPanels, getPanelPasswordKey),
    cameras: await filterWithoutSecret(secretStore, protectedCameras, getCameraCredentialsKey),
  };
}
