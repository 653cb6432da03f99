import type { SetupRecord } from './setup-record';
import type { TemplateValues } from './template';
import type { CommandProfile } from '@/types/profile';
import { ZONE_CODES } from '@/types/zone';
import { MAX_ZONE_NUMBERS } from './built-in-profiles';
import { isInactiveSlot } from './setup-record';
import { PLACEHOLDERS, splitTemplate, usesPlaceholder } from './template';

/** Why a template cannot carry a record. */
export type BlockReason = 'noTemplate' | 'unsupportedZone' | 'cannotClear' | 'separatorInName';

/** The wired zones follow the wireless ones, as 31 and 32. */
function getZoneNumber(zoneCode: string): number {
  return ZONE_CODES.indexOf(zoneCode) + 1;
}

function formatZoneNumber(zoneNumber: number): string {
  return String(zoneNumber).padStart(2, '0');
}

/** Returns the placeholder values of `record`, without `pwd` and `userSlot`. */
export function getTemplateValues(record: SetupRecord, { attributeCodes }: CommandProfile): TemplateValues {
  switch (record.action) {
    case 'zoneSet':
      return {
        zone: record.code,
        zoneNumber: formatZoneNumber(getZoneNumber(record.code)),
        name: record.name,
        attr: attributeCodes[record.attribute] ?? record.attribute,
        bypass: record.bypass,
        delayAlarm: record.delayAlarm,
        siren: record.siren,
      };
    case 'rfidSet':
      return { pos: record.slot, name: record.label, zone: record.zoneIndex, zoneNumber: formatZoneNumber(record.zoneIndex), notify: record.notify };
    case 'schedSet':
      return { pos: record.position, enabled: !isInactiveSlot(record), days: record.days, t1: record.armTime, t2: record.disarmTime, armMode: record.mode };
    case 'numbersSet':
      return { numberKind: record.kind, pos: record.position, num: record.isDeleted ? '' : record.number };
    case 'cidSet':
      return { enabled: record.enabled, num: record.centreNumber, account: record.account, cycleHours: record.cycleHours };
  }
}

/** True if the two versions of a record differ in what their template carries. An empty template compares every value. */
export function hasChangedForPanel(previous: SetupRecord, current: SetupRecord, profile: CommandProfile): boolean {
  const template = profile.templates[current.action];
  const previousValues = getTemplateValues(previous, profile);
  const currentValues = getTemplateValues(current, profile);
  const changedPlaceholders = PLACEHOLDERS.filter(placeholder => previousValues[placeholder] !== currentValues[placeholder]);
  return isInactiveSlot(previous) !== isInactiveSlot(current)
    || changedPlaceholders.some(placeholder => template === '' || usesPlaceholder(template, placeholder));
}

/** True if `name` could end its field in `template`: it has the template's punctuation, or a space where one follows `{name}`. */
export function containsSeparator(name: string, template: string): boolean {
  if (!usesPlaceholder(template, 'name')) {
    return false;
  }
  const punctuation = splitTemplate(template).literals.join('').replace(/[\p{L}\p{N} ]/gu, '');
  const separators = template.includes('{name} ') ? `${punctuation} ` : punctuation;
  return [...separators].some(separator => name.includes(separator));
}

export function findBlockReason(record: SetupRecord, profile: CommandProfile): BlockReason | null {
  const template = profile.templates[record.action];
  if (template === '') {
    return 'noTemplate';
  }
  if (record.action === 'zoneSet' && getZoneNumber(record.code) > (MAX_ZONE_NUMBERS[profile.baseProfileId] ?? ZONE_CODES.length)) {
    return 'unsupportedZone';
  }
  // Without {enabled}, the command for a deleted schedule would set the timer again.
  if (isInactiveSlot(record) && !usesPlaceholder(template, record.action === 'schedSet' ? 'enabled' : 'num')) {
    return 'cannotClear';
  }
  const { name = '' } = getTemplateValues(record, profile);
  return containsSeparator(String(name), template) ? 'separatorInName' : null;
}
