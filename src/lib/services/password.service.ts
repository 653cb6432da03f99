import type { Database } from '@/lib/database/database';
import type { AppDependencies } from '@/lib/dependencies';
import { sql } from 'drizzle-orm';
import { events } from '@/lib/database/schema';
import { MissingPasswordError } from '@/lib/errors';
import { PASSWORD_MASK, redactPasswords } from '@/lib/protocol/redaction';
import { usesPlaceholder } from '@/lib/protocol/template';
import { cleanText } from '@/lib/protocol/text-normalization';
import { passwordSchema } from '@/lib/schemas/panel';
import { listPanels } from './panel-query.service';
import { commitWithSecrets, getPanelPasswordKey } from './secret.service';

/** Returns the value of `{pwd}` for `template`. Throws MissingPasswordError if it is needed and not stored. */
export async function getPasswordForTemplate({ secretStore }: AppDependencies, panelId: string, template: string): Promise<string> {
  if (!usesPlaceholder(template, 'pwd')) {
    return '';
  }
  const password = await secretStore.getSecret(getPanelPasswordKey(panelId));
  if (password === null) {
    throw new MissingPasswordError(panelId);
  }
  return password;
}

/** Cleans `text` and masks the password of every panel in it. */
export async function redactText({ database, secretStore }: AppDependencies, text: string): Promise<string> {
  const passwords = await Promise.all(listPanels(database).map(panel => secretStore.getSecret(getPanelPasswordKey(panel.id))));
  return redactPasswords(cleanText(text), passwords);
}

/** A panel may have reported `password` before the app knew it, as in "New password 5678". */
export function redactPasswordFromHistory(database: Database, password: string): void {
  database
    .update(events)
    .set({
      rawText: sql`replace(${events.rawText}, ${password}, ${PASSWORD_MASK})`,
      sensorName: sql`replace(${events.sensorName}, ${password}, ${PASSWORD_MASK})`,
    })
    .where(sql`instr(${events.rawText}, ${password}) > 0`)
    .run();
}

export async function savePassword({ database, secretStore }: AppDependencies, input: { panelId: string; password: string }): Promise<void> {
  const password = passwordSchema.parse(input.password);
  await commitWithSecrets(secretStore, { [getPanelPasswordKey(input.panelId)]: password }, () => {
    redactPasswordFromHistory(database, password);
  });
}
