import type { Database } from '@/lib/database/database';
import type { AppDependencies } from '@/lib/dependencies';
import { eq, sql } from 'drizzle-orm';
import { events, profiles } from '@/lib/database/schema';
import { MissingPasswordError } from '@/lib/errors';
import { PASSWORD_MASK, redactPasswords } from '@/lib/protocol/redaction';
import { usesPlaceholder } from '@/lib/protocol/template';
import { passwordSchema } from '@/lib/schemas/panel';
import { listPanels } from '@/lib/services/panel/panel-query.service';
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

/** Returns the password of every panel. A null entry is a missing password. */
export function listPasswords({ database, secretStore }: AppDependencies): Promise<(string | null)[]> {
  return Promise.all(listPanels(database).map(panel => secretStore.getSecret(getPanelPasswordKey(panel.id))));
}

/** A panel may have reported `password` before the app knew it, as in "New password 5678". The caller owns the transaction. */
export function redactPasswordFromHistory(database: Database, password: string): void {
  database
    .update(events)
    .set({
      rawText: sql`replace(${events.rawText}, ${password}, ${PASSWORD_MASK})`,
      sensorName: sql`replace(${events.sensorName}, ${password}, ${PASSWORD_MASK})`,
    })
    .where(sql`instr(${events.rawText}, ${password}) > 0`)
    .run();
  for (const profile of database.select().from(profiles).where(sql`instr(${profiles.taughtPhrases}, ${password}) > 0`).all()) {
    const taughtPhrases = profile.taughtPhrases.map(phrase => ({ ...phrase, text: redactPasswords(phrase.text, [password]) }));
    database.update(profiles).set({ taughtPhrases }).where(eq(profiles.id, profile.id)).run();
  }
}

export async function savePassword({ database, secretStore }: AppDependencies, input: { panelId: string; password: string }): Promise<void> {
  const password = passwordSchema.parse(input.password);
  await commitWithSecrets(secretStore, { [getPanelPasswordKey(input.panelId)]: password }, () => {
    database.transaction(transaction => redactPasswordFromHistory(transaction, password));
  });
}
