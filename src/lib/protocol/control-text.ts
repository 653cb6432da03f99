import type { Panel } from '@/lib/database/schema';
import type { OneKeyMode } from '@/types/panel';
import { renderTemplate } from './template';

const ONE_KEY_MODE_CODES: Record<OneKeyMode, string> = {
  outdoorAlarm: 'outdoor',
  homeArm: 'home',
  remoteArm: 'remote',
};

export function renderControlText(template: string, panel: Pick<Panel, 'userSlot' | 'oneKeyMode'>, password: string): string {
  return renderTemplate(template, { pwd: password, userSlot: panel.userSlot, oneKeyMode: ONE_KEY_MODE_CODES[panel.oneKeyMode] });
}
