import type { ReactNode } from 'react';
import type { Output } from '@/types/panel';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ListGroup, ListRow, Section } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useSendCommand } from '@/hooks/use-send-command';
import { useTimeFormat } from '@/hooks/use-time-format';
import { OUTPUT_ACTIONS } from '@/lib/protocol/control-actions';
import { OUTPUTS } from '@/types/panel';

const SWITCH_POSITIONS = ['on', 'off'] as const;

function OutputRow({ output }: { output: Output }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useTimeFormat();
  const { canSend, sendCommand } = useSendCommand();
  const panel = useActivePanel();
  const isOn = panel[output];
  const reportedAt = panel[`${output}At`];
  const stateText = isOn === null || reportedAt === null
    ? t('common.unknown')
    : `${t(isOn ? 'common.on' : 'common.off')} · ${formatInstant(reportedAt)}`;

  const buttons = SWITCH_POSITIONS.map((position) => {
    const action = OUTPUT_ACTIONS[output][position];
    return (
      <Button
        key={position}
        variant="secondary"
        size="compact"
        label={t(`common.${position}`)}
        accessibilityLabel={t(`commands.actions.${action}`)}
        disabled={!canSend(action)}
        onPress={() => void sendCommand(action)}
      />
    );
  });

  return (
    <ListRow
      icon={output === 'rfidSwitch' ? 'contactless-payment' : 'power-plug'}
      tone={isOn ? 'positive' : 'neutral'}
      title={t(`control.outputs.${output}`)}
      subtitle={stateText}
      trailing={<View className="flex-row gap-2">{buttons}</View>}
    />
  );
}

export function OutputSection(): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('control.outputs.title')}>
      <ListGroup>
        {OUTPUTS.map(output => <OutputRow key={output} output={output} />)}
      </ListGroup>
    </Section>
  );
}
