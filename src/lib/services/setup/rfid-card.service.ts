import type { Database } from '@/lib/database/database';
import type { RfidCard } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { RfidCardValues } from '@/lib/schemas/rfid-card';
import { eq } from 'drizzle-orm';
import { createId } from '@/lib/database/create-id';
import { rfidCards } from '@/lib/database/schema';
import { rfidCardSchema } from '@/lib/schemas/rfid-card';
import { editSetup } from './sync-state.service';

/** Call it inside `editSetup` or `trackSetupChanges`. */
export function writeRfidCard(database: Database, panelId: string, values: RfidCardValues): RfidCard {
  return database
    .insert(rfidCards)
    .values({ ...values, id: createId(), panelId })
    .onConflictDoUpdate({ target: [rfidCards.panelId, rfidCards.slot], set: values })
    .returning()
    .get();
}

export function saveRfidCard({ database }: AppDependencies, input: RfidCardValues & { panelId: string }): RfidCard {
  return editSetup(database, input.panelId, transaction => writeRfidCard(transaction, input.panelId, rfidCardSchema.parse(input)));
}

/** Local only: no command removes a card from the panel. */
export function deleteRfidCard({ database }: AppDependencies, card: RfidCard): void {
  editSetup(database, card.panelId, transaction => transaction.delete(rfidCards).where(eq(rfidCards.id, card.id)).run());
}
