import type { TranslationKey } from '@/lib/i18n/translation-key';
import type { AttributeCodes, TaughtPhrase } from '@/types/profile';
import * as z from 'zod/v3';
import { BUILT_IN_PROFILES } from '@/lib/protocol/built-in-profiles';
import { hasLiteralPassword, redactPasswords } from '@/lib/protocol/redaction';
import { findOverlappingSchedule } from '@/lib/protocol/schedule-periods';
import { ONE_KEY_MODES } from '@/types/panel';
import { ZONE_ATTRIBUTES } from '@/types/zone';
import { alertNumberSchema, findDuplicateNumber } from './alert-number';
import { exportedCameraSchema } from './camera';
import { contactIdSchema } from './contact-id';
import { toMessage } from './message-key';
import { emergencyDetailsSchema, panelDetailsSchema } from './panel';
import { createEnumSchema } from './primitives';
import { profileSchema } from './profile';
import { rfidCardSchema } from './rfid-card';
import { scheduleSchema } from './schedule';
import { zoneSchema } from './zone';

export const SETUP_FILE_FORMAT = 'nightlatch-setup';
export const SETUP_FILE_VERSION = 1;

const BUILT_IN_PROFILE_IDS = BUILT_IN_PROFILES.map(profile => profile.id);

/** Reports `field` of the first record whose key equals that of an earlier record. */
function requireUnique<T>(field: keyof T & string, getKey = (record: T): unknown => record[field]): z.SuperRefinement<T[]> {
  return (records, context) => {
    const keys = new Set<unknown>();
    for (const [index, record] of records.entries()) {
      if (keys.has(getKey(record))) {
        context.addIssue({ code: 'custom', path: [index, field], message: toMessage('backup.errors.duplicateValue') });
        return;
      }
      keys.add(getKey(record));
    }
  };
}

/**
 * Reports `field` of the first record that conflicts with an earlier record. A deleted record conflicts with none.
 * The search is quadratic, so it is a transform: that runs only on valid, unique slots, which are few.
 */
function rejectConflicts<T extends { isDeleted: boolean }>(
  field: keyof T & string,
  findConflict: (record: T, otherRecords: T[]) => unknown,
  message: TranslationKey,
): (records: T[], context: z.RefinementCtx) => T[] {
  return (records, context) => {
    const activeRecords = records.filter(record => !record.isDeleted);
    const conflictingRecord = activeRecords.find((record, index) => findConflict(record, activeRecords.slice(0, index)));
    if (conflictingRecord) {
      context.addIssue({ code: 'custom', path: [records.indexOf(conflictingRecord), field], message });
    }
    return records;
  };
}

/** `isDeleted` marks a slot that the owner deleted and that the panel may still hold. */
const clearableSlotSchema = z.object({ isDeleted: z.boolean().default(false) });

const panelSetupSchema = z.object({
  ...panelDetailsSchema.shape,
  oneKeyMode: createEnumSchema(ONE_KEY_MODES),
  controlOnly: z.boolean(),
  ...emergencyDetailsSchema.shape,
  simTopUpDate: z.string().date(toMessage('backup.errors.date')).nullable(),
  zones: z.array(zoneSchema).superRefine(requireUnique('code')),
  rfidCards: z.array(rfidCardSchema).superRefine(requireUnique('slot')),
  schedules: z.array(scheduleSchema.and(clearableSlotSchema))
    .superRefine(requireUnique('position'))
    .transform(rejectConflicts('armTime', findOverlappingSchedule, 'backup.errors.overlappingSchedule')),
  alertNumbers: z.array(alertNumberSchema.and(clearableSlotSchema))
    .superRefine(requireUnique('position', ({ kind, position }) => `${kind} ${position}`))
    .transform(rejectConflicts('number', findDuplicateNumber, 'backup.errors.duplicateValue')),
  contactId: contactIdSchema.nullable(),
  cameras: z.array(exportedCameraSchema),
});

/** Makes the normalised setup independent of the key order in the file. */
function sortAttributeCodes(codes: AttributeCodes): AttributeCodes {
  return Object.fromEntries(ZONE_ATTRIBUTES.filter(attribute => attribute in codes).map(attribute => [attribute, codes[attribute]]));
}

/** `id` only links a panel to its profile inside one file. */
const profileSetupSchema = z.object({
  id: z.string().refine(id => !BUILT_IN_PROFILE_IDS.includes(id), toMessage('backup.errors.builtInProfileId')),
  ...profileSchema.shape,
  attributeCodes: profileSchema.shape.attributeCodes.transform(sortAttributeCodes),
});

/** Also the allowlist of the export: parsing removes every key that the schema does not name. */
const setupFileSchema = z.object({
  format: z.literal(SETUP_FILE_FORMAT),
  formatVersion: z.literal(SETUP_FILE_VERSION),
  panels: z.array(panelSetupSchema).min(1, toMessage('backup.errors.noPanels')).superRefine(requireUnique('simNumber')),
  /** The cameras that are shown under every panel. */
  cameras: z.array(exportedCameraSchema),
  profiles: z.array(profileSetupSchema).superRefine(requireUnique('id')),
});

export type SetupFile = z.output<typeof setupFileSchema>;
export type PanelSetup = z.output<typeof panelSetupSchema>;
export type CameraSetup = z.output<typeof exportedCameraSchema>;

function checkProfileReferences({ panels, profiles }: SetupFile, context: z.RefinementCtx): void {
  const profileIds = new Set([...BUILT_IN_PROFILE_IDS, ...profiles.map(profile => profile.id)]);
  const panelIndex = panels.findIndex(panel => !profileIds.has(panel.profileId));
  if (panelIndex !== -1) {
    context.addIssue({ code: 'custom', path: ['panels', panelIndex, 'profileId'], message: toMessage('backup.errors.unknownProfile') });
  }
}

/**
 * True if a phone that lacks the password could not store `phrase` unmasked. A file holds no such
 * phrase: masking would make "Code 3401" (armed) match "Code 1401" (disarmed).
 */
export function mayContainPassword(phrase: TaughtPhrase): boolean {
  return redactPasswords(phrase.text, [null]) !== phrase.text;
}

/** `storedPasswords` are the panel passwords on this phone, which no template may contain. */
export function createSetupFileSchema(storedPasswords: (string | null)[]): z.ZodType<SetupFile, z.ZodTypeDef, unknown> {
  function checkPasswords({ profiles }: SetupFile, context: z.RefinementCtx): void {
    for (const [index, { templates, taughtPhrases }] of profiles.entries()) {
      const [action] = Object.entries(templates).find(([, template]) => hasLiteralPassword(template, storedPasswords)) ?? [];
      if (action !== undefined) {
        context.addIssue({ code: 'custom', path: ['profiles', index, 'templates', action], message: toMessage('profiles.errors.literalPassword') });
      }
      const phraseIndex = taughtPhrases.findIndex(mayContainPassword);
      if (phraseIndex !== -1) {
        context.addIssue({ code: 'custom', path: ['profiles', index, 'taughtPhrases', phraseIndex, 'text'], message: toMessage('backup.errors.passwordInPhrase') });
      }
    }
  }

  return setupFileSchema.superRefine(checkProfileReferences).superRefine(checkPasswords);
}
