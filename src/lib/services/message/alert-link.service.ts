import type { Ingestion } from './message.service';
import type { AppDependencies } from '@/lib/dependencies';
import type { AlertLink } from '@/lib/protocol/alert-link';
import { formatAlertLink, formatLinkToken } from '@/lib/protocol/alert-link';
import { listPanels } from '@/lib/services/panel/panel-query.service';
import { assertSetupIsAllowed } from '@/lib/services/security/access.service';
import { getPanelLinkTokenKey } from '@/lib/services/security/secret.service';
import { ingestMessage } from './message.service';

const TOKEN_BYTE_COUNT = 16;

/** Returns null while the link of `panelId` is turned off. */
export function findLinkToken({ secretStore }: Pick<AppDependencies, 'secretStore'>, panelId: string): Promise<string | null> {
  return secretStore.getSecret(getPanelLinkTokenKey(panelId));
}

/** Turns the link of `panelId` on. A previous token stops working. */
export async function generateLinkToken({ database, secretStore, cryptography }: AppDependencies, panelId: string): Promise<void> {
  assertSetupIsAllowed(database, panelId);
  await secretStore.setSecret(getPanelLinkTokenKey(panelId), formatLinkToken(cryptography.getRandomBytes(TOKEN_BYTE_COUNT)));
}

/** Turns the link of `panelId` off. */
export async function deleteLinkToken({ database, secretStore }: AppDependencies, panelId: string): Promise<void> {
  assertSetupIsAllowed(database, panelId);
  await secretStore.deleteSecret(getPanelLinkTokenKey(panelId));
}

export async function copyAlertLink(dependencies: AppDependencies, panelId: string): Promise<void> {
  assertSetupIsAllowed(dependencies.database, panelId);
  const token = await findLinkToken(dependencies, panelId);
  if (token === null) {
    throw new Error(`Secret store has no link token for panelId ${panelId}`);
  }
  await dependencies.clipboard.writeText(formatAlertLink(token));
}

async function findPanelIdByLinkToken(dependencies: AppDependencies, token: string): Promise<string | null> {
  for (const { id } of listPanels(dependencies.database)) {
    if (await findLinkToken(dependencies, id) === token) {
      return id;
    }
  }
  return null;
}

/** Ingests the text for the panel that has `token`. Returns null, and changes nothing, if no panel has it. */
export async function ingestAlertLink(dependencies: AppDependencies, { token, text, at }: AlertLink & { at: number }): Promise<Ingestion | null> {
  const panelId = token === null ? null : await findPanelIdByLinkToken(dependencies, token);
  return panelId === null ? null : ingestMessage(dependencies, { panelId, text, at, source: 'link' });
}
