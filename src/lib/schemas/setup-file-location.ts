import type { TranslationKey } from '@/lib/i18n/translation-key';
import { t } from 'i18next';

const MAX_LABEL_LENGTH = 60;

/** For each list in the file: the title of one record, and the field that identifies it to the user. */
const RECORD_TYPES: Partial<Record<PropertyKey, { titleKey: TranslationKey; labelField?: string }>> = {
  panels: { titleKey: 'backup.records.panel', labelField: 'name' },
  zones: { titleKey: 'backup.records.zone', labelField: 'code' },
  rfidCards: { titleKey: 'backup.records.rfidCard', labelField: 'slot' },
  schedules: { titleKey: 'backup.records.schedule', labelField: 'position' },
  alertNumbers: { titleKey: 'backup.records.alertNumber', labelField: 'number' },
  cameras: { titleKey: 'backup.records.camera', labelField: 'name' },
  profiles: { titleKey: 'backup.records.profile', labelField: 'name' },
  taughtPhrases: { titleKey: 'backup.records.taughtPhrase' },
};

export function getProperty(value: unknown, key: PropertyKey): unknown {
  return typeof value === 'object' && value !== null ? Reflect.get(value, key) : undefined;
}

/** Falls back to the record's 1-based index, because `label` is not validated. */
function formatLabel(label: unknown, index: number): string | number {
  if (typeof label === 'string' && label.trim() !== '' && label.length <= MAX_LABEL_LENGTH) {
    return t('common.quotation', { text: label });
  }
  return typeof label === 'number' ? label : index + 1;
}

/** Names the record and field at `path` in the unvalidated `data`: panel “Lake house”, zone “W3”, field “name”. */
export function describeLocation(data: unknown, path: PropertyKey[]): string {
  const segments: string[] = [];
  let fieldPath: PropertyKey[] = [];
  let value = data;
  for (const key of path) {
    value = getProperty(value, key);
    const recordType = RECORD_TYPES[fieldPath.at(-1) ?? ''];
    if (recordType && typeof key === 'number') {
      const label = recordType.labelField && getProperty(value, recordType.labelField);
      segments.push(`${t(recordType.titleKey)} ${formatLabel(label, key)}`);
      fieldPath = [];
    }
    else {
      fieldPath.push(key);
    }
  }
  if (fieldPath.length > 0) {
    segments.push(`${t('backup.records.field')} ${t('common.quotation', { text: fieldPath.join('.') })}`);
  }
  return segments.join(', ');
}
