import type { ReactNode } from 'react';
import type { Output } from '@/types/panel';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ListGroup, RowContent, Section } from '@/components/ui';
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
    // The buttons move to a second line when their labels leave too little room for the name.
    <View className="flex-row flex-wrap items-center justify-end gap-2 border-t border-divider px-3.5 py-2.5">
      <View className="grow basis-32">
        <RowContent
          icon={output === 'rfidSwitch' ? 'contactless-payment' : 'power-plug'}
          tone={isOn ? 'positive' : 'neutral'}
          title={t(`control.outputs.${output}`)}
          subtitle={stateText}
        />
      </View>
      <View className="flex-row gap-2">{buttons}</View>
    </View>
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
