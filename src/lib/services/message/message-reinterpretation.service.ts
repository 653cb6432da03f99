import type { Ingestion } from './message.service';
import type { Database } from '@/lib/database/database';
import type { PanelEvent } from '@/lib/database/schema';
import { parseMessage } from '@/lib/protocol/parser/parse-message';
import { findCommand } from '@/lib/services/command/command-query.service';
import { reopenCommand } from '@/lib/services/command/command-state.service';
import { findEvent, removeEvent } from '@/lib/services/event/event.service';
import { clearStatesBackedBy } from '@/lib/services/event/reported-state.service';
import { getPanel } from '@/lib/services/panel/panel-query.service';
import { getProfile } from '@/lib/services/profile/profile-query.service';
import { listZones } from '@/lib/services/setup/zone-query.service';
import { storeMessage } from './message.service';

/** Withdraws what `event` reported and confirmed, and stores its text as the profile now reads it. The caller owns the transaction. */
export function reinterpretEvent(database: Database, event: PanelEvent): Ingestion {
  const { panelId, rawText, source, at } = event;
  if (source === 'app') {
    throw new Error(`Event ${event.id} has source app, so it has no panel text`);
  }
  const reopenedCommand = event.commandId === null ? null : findCommand(database, event.commandId);
  removeEvent(database, event);
  if (reopenedCommand) {
    reopenCommand(database, reopenedCommand);
  }
  return storeMessage(database, { panelId, redactedText: rawText, source, at, reopenedCommand });
}

/** Makes the arm state unknown if only the panel's previous profile read one in its evidence. The caller owns the transaction. */
export function recheckArmStateAfterProfileChange(database: Database, panelId: string): void {
  const { name, profileId, armStateEventId } = getPanel(database, panelId);
  const evidence = armStateEventId === null ? null : findEvent(database, armStateEventId);
  const context = { profile: getProfile(database, profileId), panelName: name, zones: listZones(database, panelId) };
  if (evidence && parseMessage(evidence.rawText, context).armState === null) {
    clearStatesBackedBy(database, evidence);
  }
}
