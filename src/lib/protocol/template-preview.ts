import type { SmsMeasurement } from './sms-length';
import type { TemplateValues } from './template';
import type { CommandAction } from '@/types/command';
import { getControlValues } from './control-text';
import { PASSWORD_MASK } from './redaction';
import { LONGEST_PASSWORD, measureSms } from './sms-length';
import { renderTemplate } from './template';

/** From the range that is reserved for fiction. */
const EXAMPLE_PHONE_NUMBER = '+447700900456';

const EXAMPLE_VALUES: Partial<Record<CommandAction, TemplateValues>> = {
  zoneSet: { zone: 'W3', zoneNumber: '03', name: 'Garage', attr: 'normal', bypass: false, delayAlarm: false, siren: true },
  rfidSet: { pos: 1, name: 'Anna', zone: 2, zoneNumber: '02', notify: true },
  schedSet: { pos: 1, enabled: true, days: 31, t1: '22:30', t2: '06:00', armMode: 'away' },
  numbersSet: { numberKind: 'sms', pos: 1, num: EXAMPLE_PHONE_NUMBER },
  cidSet: { enabled: true, num: EXAMPLE_PHONE_NUMBER, account: '5B2C', cycleHours: 24 },
};

/** Renders a valid `template` with a masked password. Example values fill the placeholders that `values` omits. */
export function renderPreview(template: string, action: CommandAction, values: TemplateValues = {}): string {
  const controlValues = getControlValues({ userSlot: 1, oneKeyMode: 'remoteArm' }, PASSWORD_MASK);
  return renderTemplate(template, { ...controlValues, ...EXAMPLE_VALUES[action], ...values });
}

/** Measures with the longest password, because the mask has another length and is not in the GSM alphabet. */
export function measurePreview(previewText: string): SmsMeasurement {
  return measureSms(previewText.replaceAll(PASSWORD_MASK, LONGEST_PASSWORD));
}
