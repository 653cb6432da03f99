import type { Database } from '@/lib/database/database';
import type { AppDependencies } from '@/lib/dependencies';
import type { ContactIdValues } from '@/lib/schemas/contact-id';
import { contactIdConfigs } from '@/lib/database/schema';
import { contactIdSchema } from '@/lib/schemas/contact-id';
import { editSetup } from './sync-state.service';

/** Call it inside `editSetup` or `trackSetupChanges`. */
export function writeContactIdConfig(database: Database, panelId: string, values: ContactIdValues): void {
  database.insert(contactIdConfigs).values({ ...values, panelId }).onConflictDoUpdate({ target: contactIdConfigs.panelId, set: values }).run();
}

export function saveContactIdConfig({ database }: AppDependencies, input: ContactIdValues & { panelId: string }): void {
  editSetup(database, input.panelId, transaction => writeContactIdConfig(transaction, input.panelId, contactIdSchema.parse(input)));
}
