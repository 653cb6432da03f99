import type { Database } from '@/lib/database/database';
import type { Command } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { SetupMessage } from '@/lib/protocol/setup-messages';
import type { SetupRecord, SlotRecord } from '@/lib/protocol/setup-record';
import type { BlockReason } from '@/lib/protocol/setup-text';
import type { SetupAction } from '@/types/command';
import { CancellationError } from '@/lib/errors';
import { PASSWORD_MASK } from '@/lib/protocol/redaction';
import { isSetupCommand } from '@/lib/protocol/reply-matching';
import { buildSetupMessages, insertPassword } from '@/lib/protocol/setup-messages';
import { getRecordSubject, needsSending } from '@/lib/protocol/setup-record';
import { findBlockReason } from '@/lib/protocol/setup-text';
import { LONGEST_PASSWORD } from '@/lib/protocol/sms-length';
import { countSentParts, UNSENT_STATE } from '@/lib/protocol/sync-attempt';
import { listOpenCommands, transitionCommand } from '@/lib/services/command/command-state.service';
import { insertDraft, openComposer } from '@/lib/services/command/command.service';
import { getPanel } from '@/lib/services/panel/panel-query.service';
import { getProfile } from '@/lib/services/profile/profile-query.service';
import { assertSetupIsAllowed, authenticateIfAppLockIsEnabled } from '@/lib/services/security/access.service';
import { getPasswordForTemplate } from '@/lib/services/security/password.service';
import { getPanelPasswordKey } from '@/lib/services/security/secret.service';
import { listSetupRecords } from './setup-query.service';
import { attachDraft } from './sync-attempt.service';
import { editSetup, updateSyncState } from './sync-state.service';

export type SyncScope = {
  panelId: string;
  actions: readonly SetupAction[];
  /** Defaults to every record of `actions`. */
  recordIds?: string[];
};

export type SyncPlan = {
  messages: SetupMessage[];
  /** The changes that the profile's templates cannot carry. */
  blockedChanges: { record: SetupRecord; reason: BlockReason }[];
};

function listRecordsInScope(database: Database, { panelId, actions, recordIds }: SyncScope): SetupRecord[] {
  return listSetupRecords(database, panelId, actions).filter(record => recordIds?.includes(record.id) ?? true);
}

function isUnsentPart({ records, partIndex, partCount }: SetupMessage): boolean {
  return records.some(record => partIndex >= countSentParts(record.syncAttempt, partCount));
}

function buildSyncPlan(database: Database, scope: SyncScope, password: string): SyncPlan {
  const { profileId, userSlot } = getPanel(database, scope.panelId);
  const profile = getProfile(database, profileId);
  const changes = listRecordsInScope(database, scope).filter(needsSending).map(record => ({ record, reason: findBlockReason(record, profile) }));
  const sendableRecords = changes.filter(change => change.reason === null).map(change => change.record);
  return {
    messages: buildSetupMessages(sendableRecords, { profile, userSlot, password }).filter(isUnsentPart),
    blockedChanges: changes.flatMap(({ record, reason }) => reason === null ? [] : [{ record, reason }]),
  };
}

/** Lists what is left to send. The plan is derived from the records, so it survives a restart. */
export async function planSync({ database, secretStore }: AppDependencies, scope: SyncScope): Promise<SyncPlan> {
  // Planning works without the password. Sending asks for it or reports the error.
  const password = await secretStore.getSecret(getPanelPasswordKey(scope.panelId)).catch(() => null);
  return buildSyncPlan(database, scope, password ?? LONGEST_PASSWORD);
}

export function listOpenSetupCommands(database: Database, panelId: string): Command[] {
  return listOpenCommands(database, panelId).filter(isSetupCommand);
}

function insertSetupDraft(database: Database, panelId: string, message: SetupMessage): void {
  const { action, records, markedText, partIndex } = message;
  const text = insertPassword(markedText, PASSWORD_MASK);
  const subjects = records.map(getRecordSubject).filter(subject => subject !== null);
  // Only an identical SMS supersedes another: the reply to a record's older values must not confirm its newer ones.
  const target = JSON.stringify([action, subjects, partIndex, text]);
  const concurrentCommandIds = listOpenSetupCommands(database, panelId).filter(command => command.target !== target).map(command => command.id);
  attachDraft(database, insertDraft(database, { panelId, action, target, subjects, text }), { message, concurrentCommandIds });
}

/** Opens the composer for the next SMS of the records in `plannedMessage`, rendered from their current values. */
export async function sendSetupMessage(dependencies: AppDependencies, input: { panelId: string; plannedMessage: SetupMessage }): Promise<void> {
  const { database } = dependencies;
  const { panelId, plannedMessage: { action, records } } = input;
  assertSetupIsAllowed(database, panelId);
  const panel = getPanel(database, panelId);
  const password = await getPasswordForTemplate(dependencies, panelId, getProfile(database, panel.profileId).templates[action]);
  if (action === 'schedSet') {
    await authenticateIfAppLockIsEnabled(dependencies);
  }

  const recordIds = records.map(record => record.id);
  const [message] = buildSyncPlan(database, { panelId, actions: [action], recordIds }, password).messages;
  if (!message) {
    throw new CancellationError(`No unsent message remains for recordIds ${recordIds.join(', ')}`);
  }
  database.transaction(transaction => insertSetupDraft(transaction, panelId, message));
  await openComposer(dependencies, panel.simNumber, insertPassword(message.markedText, password));
}

/** Makes the records in `scope` ready to send, although the panel may have them already. */
export function requeueRecords({ database }: AppDependencies, scope: SyncScope): void {
  editSetup(database, scope.panelId, (transaction) => {
    for (const record of listRecordsInScope(transaction, scope).filter(({ syncStatus }) => syncStatus !== 'unsent')) {
      updateSyncState(transaction, record, UNSENT_STATE);
    }
  });
}

/** Records that no reply arrived, so that the user can send again without waiting for the timeout. */
export function expireSetupCommands({ database }: AppDependencies, panelId: string): void {
  editSetup(database, panelId, (transaction) => {
    for (const command of listOpenSetupCommands(transaction, panelId)) {
      transitionCommand(transaction, command, { state: 'failed', failureReason: 'timeout' });
    }
  });
}

/** Records that the owner cleared `slot` at the panel's keypad. */
export function markSlotCleared({ database }: AppDependencies, slot: SlotRecord): void {
  editSetup(database, slot.panelId, transaction => updateSyncState(transaction, slot, { ...UNSENT_STATE, mayBeOnPanel: false }));
}
