import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Section, Text } from '@/components/ui';

const EVENT_CODES = [
  { event: 'burglary', code: 130 },
  { event: 'tamper', code: 137 },
  { event: 'mains', code: 301 },
  { event: 'panelBattery', code: 302 },
  { event: 'phoneLine', code: 351 },
  { event: 'sensorLost', code: 381 },
  { event: 'sensorBattery', code: 384 },
  { event: 'armOrDisarm', code: 401 },
  { event: 'homeArm', code: 441 },
  { event: 'manualTest', code: 601 },
  { event: 'periodicTest', code: 602 },
] as const;

export function EventCodeList(): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('contactId.eventCodes')} footnote={t('contactId.eventCodesFootnote')}>
      <Card className="gap-2.5 p-4">
        {EVENT_CODES.map(({ event, code }) => (
          <View key={code} accessible role="listitem" className="flex-row gap-3">
            <Text className="flex-1">{t(`contactId.events.${event}`)}</Text>
            <Text variant="strong" className="tabular-nums">{code}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
