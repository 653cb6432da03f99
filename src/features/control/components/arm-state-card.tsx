import type { ReactNode } from 'react';
import type { Tone } from '@/components/ui';
import type { PanelEvent } from '@/lib/database/schema';
import type { TranslationKey } from '@/lib/i18n/translation-key';
import type { ControlStatus } from '@/lib/services/command/control-status.service';
import type { ArmState } from '@/types/panel';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ARM_STATE_ICONS } from '@/components/base/arm-state-icons';
import { Card, IconTile, Text } from '@/components/ui';
import { useAnnounceOnChange } from '@/hooks/use-announce-on-change';
import { useTimeFormat } from '@/hooks/use-time-format';

const ARM_STATE_TONES: Record<ArmState, Tone> = { away: 'accent', home: 'accent', disarmed: 'info', unknown: 'neutral' };

function getEvidenceKey(evidence: PanelEvent, { armCommand }: ControlStatus): TranslationKey {
  if (armCommand && evidence.at <= armCommand.createdAt) {
    return 'control.evidence.beforeCommand';
  }
  return evidence.commandId ? 'control.evidence.confirmed' : 'control.evidence.reported';
}

export function ArmStateCard({ status }: { status: ControlStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useTimeFormat();
  const { armState, armEvidence, staleReason, isArmStateCurrent } = status;

  const stateText = t(`control.armStates.${armState}`);
  const evidenceText = armEvidence
    ? t(getEvidenceKey(armEvidence, status), { time: formatInstant(armEvidence.at) })
    : t('control.evidence.none');
  const staleText = staleReason && t(`control.stale.${staleReason}`);
  useAnnounceOnChange(`${t('control.lastKnownState')}: ${stateText}`);
  useAnnounceOnChange(staleText);

  return (
    <Card accessible className="flex-row items-center gap-4 p-4">
      <IconTile
        icon={ARM_STATE_ICONS[armState]}
        tone={isArmStateCurrent ? ARM_STATE_TONES[armState] : 'neutral'}
        size={isArmStateCurrent ? 'large' : 'medium'}
      />
      <View className="flex-1">
        <Text variant="caption" color="muted">{t('control.lastKnownState')}</Text>
        <Text variant={isArmStateCurrent ? 'display' : 'title'} color={isArmStateCurrent ? 'default' : 'muted'}>{stateText}</Text>
        <Text variant="caption" color="muted">{evidenceText}</Text>
        {staleText !== null && <Text variant="label" color="warning" className="mt-1">{staleText}</Text>}
      </View>
    </Card>
  );
}
