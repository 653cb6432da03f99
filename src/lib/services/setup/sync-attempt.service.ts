import type { Database } from '@/lib/database/database';
import type { Command } from '@/lib/database/schema';
import type { SetupMessage } from '@/lib/protocol/setup-messages';
import type { SetupRecord } from '@/lib/protocol/setup-record';
import type { SyncState } from '@/lib/protocol/sync-attempt';
import type { ParsedMessage } from '@/types/message';
import type { SyncAttempt } from '@/types/setup';
import { canReferToSetupCommand, getCitedSubject } from '@/lib/protocol/reply-matching';
import { getRecordSubject, isInactiveSlot, isSlotRecord } from '@/lib/protocol/setup-record';
import { deriveSyncState } from '@/lib/protocol/sync-attempt';
import { listCommands } from '@/lib/services/command/command-query.service';
import { SETUP_ACTIONS } from '@/types/command';
import { listSetupRecords } from './setup-query.service';
import { updateSyncState } from './sync-state.service';

// The caller of each function in this module owns the transaction.

type AttemptedRecord = SetupRecord & { syncAttempt: SyncAttempt };

function listAttemptedRecords(database: Database, panelId: string): AttemptedRecord[] {
  return listSetupRecords(database, panelId, SETUP_ACTIONS).filter((record): record is AttemptedRecord => record.syncAttempt !== null);
}

function listCommandIds({ syncAttempt }: AttemptedRecord): string[] {
  return [...syncAttempt.commandIds, ...syncAttempt.concurrentCommandIds];
}

type DraftLinks = {
  message: SetupMessage;
  /** The setup commands that already await a reply. */
  concurrentCommandIds: string[];
};

/** Attaches `draft` to the records of `message`, and as a concurrent command to the records that await a reply. */
export function attachDraft(database: Database, draft: Command, { message, concurrentCommandIds }: DraftLinks): void {
  for (const record of listAttemptedRecords(database, draft.panelId).filter(({ syncStatus }) => syncStatus === 'sent')) {
    const syncAttempt = { ...record.syncAttempt, concurrentCommandIds: [...record.syncAttempt.concurrentCommandIds, draft.id] };
    updateSyncState(database, record, { syncAttempt });
  }
  for (const record of message.records) {
    const commandIds = [...record.syncAttempt?.commandIds.slice(0, message.partIndex) ?? [], draft.id];
    const syncAttempt = { commandIds, concurrentCommandIds, partCount: message.partCount, isOmittedFromReply: false, failureReason: null };
    updateSyncState(database, record, { syncAttempt });
  }
}

/** Stores what `acknowledgement` proves about the records of `command`. Call it before confirming `command`. */
export function recordAcknowledgement(database: Database, command: Command, acknowledgement: ParsedMessage): void {
  const records = listAttemptedRecords(database, command.panelId).filter(record => record.syncAttempt.commandIds.includes(command.id));
  const citedSubject = getCitedSubject(acknowledgement, command);
  const citedRecord = records.find(record => getRecordSubject(record) === citedSubject);

  for (const record of records) {
    const concurrentCommandIds = listCommands(database, record.syncAttempt.concurrentCommandIds)
      .filter(concurrentCommand => canReferToSetupCommand(acknowledgement, concurrentCommand))
      .map(concurrentCommand => concurrentCommand.id);
    const isOmittedFromReply = citedSubject !== null && record !== citedRecord;
    updateSyncState(database, record, { syncAttempt: { ...record.syncAttempt, concurrentCommandIds, isOmittedFromReply } });
  }
}

/** A slot may be on the panel from its first sent command, even a failed one, until a clearing command is confirmed. */
function storeDerivedState(database: Database, record: SetupRecord, state: SyncState): void {
  const wasSent = state.syncStatus !== 'unsent' || Boolean(state.syncAttempt?.failureReason);
  const isCleared = isInactiveSlot(record) && state.syncStatus === 'confirmed';
  updateSyncState(database, record, isSlotRecord(record) && wasSent ? { ...state, mayBeOnPanel: !isCleared } : state);
}

/** Derives again the state of each record that depends on `changedCommand`. */
export function refreshSyncStates(database: Database, changedCommand: Command): void {
  const records = listAttemptedRecords(database, changedCommand.panelId).filter(record => listCommandIds(record).includes(changedCommand.id));
  const relatedCommands = listCommands(database, records.flatMap(listCommandIds));

  for (const record of records) {
    const commandIds = listCommandIds(record);
    const state = deriveSyncState(record.syncAttempt, relatedCommands.filter(command => commandIds.includes(command.id)));
    if (state.syncStatus !== record.syncStatus || record.syncAttempt.commandIds.includes(changedCommand.id)) {
      storeDerivedState(database, record, state);
    }
  }
}
