import type { StackRoute } from '@/types/routes';
import { ALARM_RESPONSE_ROUTES } from '@/features/alarm-response/routes';
import { ALERT_LINK_ROUTES } from '@/features/alert-link/routes';
import { ALERT_NUMBER_ROUTES } from '@/features/alert-numbers/routes';
import { BACKUP_ROUTES } from '@/features/backup/routes';
import { CAMERA_ROUTES } from '@/features/camera/routes';
import { CONTACT_ID_ROUTES } from '@/features/contact-id/routes';
import { HELP_ROUTES } from '@/features/help/routes';
import { PANEL_ROUTES } from '@/features/panels/routes';
import { PROFILE_ROUTES } from '@/features/profiles/routes';
import { RFID_CARD_ROUTES } from '@/features/rfid-cards/routes';
import { SCHEDULE_ROUTES } from '@/features/schedules/routes';
import { SETTINGS_ROUTES } from '@/features/settings/routes';
import { SIM_STATUS_ROUTES } from '@/features/sim-status/routes';
import { SYNC_ROUTES } from '@/features/sync/routes';
import { ZONE_ROUTES } from '@/features/zones/routes';

export const STACK_ROUTES: StackRoute[] = [
  ...ALARM_RESPONSE_ROUTES,
  ...ALERT_LINK_ROUTES,
  ...ALERT_NUMBER_ROUTES,
  ...BACKUP_ROUTES,
  ...CAMERA_ROUTES,
  ...CONTACT_ID_ROUTES,
  ...HELP_ROUTES,
  ...PANEL_ROUTES,
  ...PROFILE_ROUTES,
  ...RFID_CARD_ROUTES,
  ...SCHEDULE_ROUTES,
  ...SETTINGS_ROUTES,
  ...SIM_STATUS_ROUTES,
  ...SYNC_ROUTES,
  ...ZONE_ROUTES,
];
