import type { AlertNumberKind } from '@/types/setup';
import * as z from 'zod/v3';
import { ALERT_NUMBER_KINDS, ALERT_NUMBER_POSITIONS } from '@/types/setup';
import { toMessage } from './message-key';
import { normalizePhoneNumber, phoneNumberSchema } from './phone-number';
import { createEnumSchema } from './primitives';

export const alertNumberSchema = z.object({
  kind: createEnumSchema(ALERT_NUMBER_KINDS),
  position: z.number(),
  number: phoneNumberSchema,
}).refine(
  ({ kind, position }) => ALERT_NUMBER_POSITIONS[kind].includes(position),
  { path: ['position'], message: toMessage('alertNumbers.errors.limit') },
);

export type AlertNumberValues = z.output<typeof alertNumberSchema>;

type ListedNumber = Pick<AlertNumberValues, 'kind' | 'number'>;

/** Returns the first of `otherEntries` that has the kind and, ignoring formatting, the number of `entry`. */
export function findDuplicateNumber<T extends ListedNumber>(entry: ListedNumber, otherEntries: T[]): T | null {
  const number = normalizePhoneNumber(entry.number);
  return otherEntries.find(other => other.kind === entry.kind && normalizePhoneNumber(other.number) === number) ?? null;
}

export function isListFull(kind: AlertNumberKind, entries: ListedNumber[]): boolean {
  return entries.filter(entry => entry.kind === kind).length >= ALERT_NUMBER_POSITIONS[kind].length;
}

const formFieldsSchema = z.object({ number: phoneNumberSchema, kinds: z.array(createEnumSchema(ALERT_NUMBER_KINDS)) });

/** Validates one number for the lists in `kinds`, none of which may have it among `otherEntries`. */
export function createAlertNumberFormSchema(otherEntries: ListedNumber[]): z.ZodEffects<typeof formFieldsSchema> {
  return formFieldsSchema.superRefine(({ number, kinds }, context) => {
    const duplicateKind = kinds.find(kind => findDuplicateNumber({ kind, number }, otherEntries));
    if (duplicateKind) {
      context.addIssue({ code: 'custom', path: ['number'], message: toMessage(`alertNumbers.errors.duplicate.${duplicateKind}`) });
    }
  });
}
