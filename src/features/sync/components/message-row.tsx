import type { ReactNode } from 'react';
import type { SetupMessage } from '@/lib/protocol/setup-messages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, RowContent, Text } from '@/components/ui';
import { useSetupLabels } from '@/hooks/use-setup-labels';
import { useSmsAvailability } from '@/hooks/use-sms-availability';
import { PASSWORD_MASK } from '@/lib/protocol/redaction';
import { insertPassword } from '@/lib/protocol/setup-messages';

/** An unsent message with its masked text, which the owner can compare with the manual. */
export function MessageRow({ message: { action, records, markedText }, onSend }: { message: SetupMessage; onSend: () => void }): ReactNode {
  const { t } = useTranslation();
  const { canSendSms } = useSmsAvailability();
  const { describeRecord } = useSetupLabels();
  const [firstRecord] = records;
  const title = firstRecord && records.length === 1 ? describeRecord(firstRecord) : t(`commands.actions.${action}`);
  const sendButton = (
    <Button variant="secondary" size="compact" label={t('sync.send')} accessibilityLabel={`${t('sync.send')}: ${title}`} disabled={!canSendSms} onPress={onSend} />
  );

  return (
    <View className="gap-2 border-t border-divider px-3.5 pt-2.5 pb-3.5">
      <RowContent title={title} trailing={sendButton} />
      <View className="rounded-xl bg-surface-muted px-3 py-2">
        <Text variant="caption" color="muted">{insertPassword(markedText, PASSWORD_MASK)}</Text>
      </View>
    </View>
  );
}
