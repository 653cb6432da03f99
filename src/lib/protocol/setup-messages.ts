import type { SetupRecord } from './setup-record';
import type { SetupAction } from '@/types/command';
import type { CommandProfile } from '@/types/profile';
import { SETUP_ACTIONS } from '@/types/command';
import { isSlotRecord } from './setup-record';
import { getTemplateValues } from './setup-text';
import { fitsInOneSms } from './sms-length';
import { splitIntoSmsGroups } from './sms-splitting';
import { renderTemplate } from './template';

/** One private-use character stands for the password, so that no split can fall inside it. */
const PASSWORD_MARKER = '\uE000';

/** One SMS of a sync. */
export type SetupMessage = {
  action: SetupAction;
  records: SetupRecord[];
  /** Holds no password. `insertPassword` gives the real or the masked text. */
  markedText: string;
  partIndex: number;
  /** Above 1 only for a single record that does not fit in one SMS. */
  partCount: number;
};

type RenderContext = {
  profile: CommandProfile;
  userSlot: number;
  password: string;
};

export function insertPassword(markedText: string, password: string): string {
  return markedText.replaceAll(PASSWORD_MARKER, password);
}

function renderRecords(records: SetupRecord[], { profile, userSlot }: RenderContext): string {
  return records
    .map(record => renderTemplate(profile.templates[record.action], { ...getTemplateValues(record, profile), userSlot, pwd: PASSWORD_MARKER }))
    .join('\n');
}

/** Schedules and numbers share an SMS. Every other record takes its own. */
function groupRecords(records: SetupRecord[], context: RenderContext): SetupRecord[][] {
  if (records.every(isSlotRecord)) {
    return splitIntoSmsGroups(records, group => insertPassword(renderRecords(group, context), context.password));
  }
  return records.map(record => [record]);
}

function splitIntoParts(markedText: string, password: string): string[] {
  if (fitsInOneSms(insertPassword(markedText, password))) {
    return [markedText];
  }
  const groups = splitIntoSmsGroups([...markedText], characters => insertPassword(characters.join(''), password));
  return groups.map(characters => characters.join(''));
}

/** Renders `records` as messages that each fit in one SMS with `context.password` inserted. */
export function buildSetupMessages(records: SetupRecord[], context: RenderContext): SetupMessage[] {
  return SETUP_ACTIONS.flatMap((action) => {
    const groups = groupRecords(records.filter(record => record.action === action), context);
    return groups.flatMap((group) => {
      const parts = splitIntoParts(renderRecords(group, context), context.password);
      return parts.map((markedText, partIndex) => ({ action, records: group, markedText, partIndex, partCount: parts.length }));
    });
  });
}

/** Lists a record once, also if it has several parts. */
export function listRecordsOfMessages(messages: SetupMessage[]): SetupRecord[] {
  return messages.filter(message => message.partIndex === message.partCount - 1).flatMap(message => message.records);
}

/** True if a record, or a list that shares an SMS, exceeded the length of one message. */
export function hasSplitCommand(messages: SetupMessage[]): boolean {
  const listActions = messages.filter(message => message.records.every(isSlotRecord)).map(message => message.action);
  return new Set(listActions).size < listActions.length || messages.some(message => message.partCount > 1);
}
