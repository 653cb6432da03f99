import type { IconName, Tone } from '@/components/ui';
import type en from '@/translations/en.json';

export type SettingsLink = {
  /** Also the key of the row's title in `settings.links`. */
  routeName: keyof typeof en.settings.links;
  icon: IconName;
  tone: Tone;
};

export const PANEL_LINKS: SettingsLink[] = [
  { routeName: 'EditPanel', icon: 'pencil-outline', tone: 'positive' },
  { routeName: 'EmergencyDetails', icon: 'map-marker-outline', tone: 'danger' },
  { routeName: 'SimStatus', icon: 'sim-outline', tone: 'info' },
];

export const SETUP_LINKS: SettingsLink[] = [
  { routeName: 'RfidCards', icon: 'credit-card-wireless-outline', tone: 'violet' },
  { routeName: 'Schedules', icon: 'calendar-clock-outline', tone: 'info' },
  { routeName: 'AlertNumbers', icon: 'phone-alert-outline', tone: 'warning' },
  { routeName: 'ContactId', icon: 'headset', tone: 'danger' },
  { routeName: 'Sync', icon: 'message-arrow-right-outline', tone: 'info' },
  { routeName: 'Profiles', icon: 'message-cog-outline', tone: 'positive' },
  { routeName: 'AlertLink', icon: 'message-flash-outline', tone: 'violet' },
];

export const TRANSFER_LINKS: SettingsLink[] = [
  { routeName: 'ShareWithMember', icon: 'account-plus-outline', tone: 'positive' },
  { routeName: 'ExportSetup', icon: 'tray-arrow-up', tone: 'info' },
  { routeName: 'ImportSetup', icon: 'tray-arrow-down', tone: 'info' },
];

export const SUPPORT_LINKS: SettingsLink[] = [
  { routeName: 'Help', icon: 'lifebuoy', tone: 'warning' },
  { routeName: 'About', icon: 'information-outline', tone: 'neutral' },
];
