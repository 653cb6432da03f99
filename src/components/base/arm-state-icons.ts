import type { IconName } from '@/components/ui';
import type { ArmState } from '@/types/panel';

export const ARM_STATE_ICONS: Record<ArmState, IconName> = {
  away: 'shield-lock',
  home: 'shield-home',
  disarmed: 'shield-off-outline',
  unknown: 'help-circle-outline',
};
