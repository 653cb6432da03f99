import type { TemplateValues } from './template';
import type { Panel } from '@/lib/database/schema';
import type { OneKeyMode } from '@/types/panel';
import { renderTemplate } from './template';

const ONE_KEY_MODE_CODES: Record<OneKeyMode, string> = {
  outdoorAlarm: 'outdoor',
  homeArm: 'home',
  remoteArm: 'remote',
};

type ControlSettings = Pick<Panel, 'userSlot' | 'oneKeyMode'>;

export function getControlValues(panel: ControlSettings, password: string): TemplateValues {
  return { pwd: password, userSlot: panel.userSlot, oneKeyMode: ONE_KEY_MODE_CODES[panel.oneKeyMode] };
}

export function renderControlText(template: string, panel: ControlSettings, password: string): string {
  return renderTemplate(template, getControlValues(panel, password));
}
