import type { ReactNode } from 'react';
import type { PanelEvent } from '@/lib/database/schema';
import type { PhraseMeaning } from '@/types/profile';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { Button, Card, FieldMessage, SelectField, showNotice, Text } from '@/components/ui';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { useZones } from '@/hooks/use-zones';
import { getEventTitle } from '@/lib/i18n/describe-event';
import { teachPhrase } from '@/lib/services/profile/taught-phrase.service';
import { MeaningPicker } from './meaning-picker';

/** The meanings that can be about one zone. */
const ZONE_MEANINGS: (PhraseMeaning | null)[] = [
  'acknowledgement',
  'rejection',
  'alarm',
  'doorOpen',
  'doorClosed',
  'tamper',
  'tamperRestore',
  'sensorLost',
  'sensorRestore',
  'sensorLowBattery',
  'sensorBatteryRestore',
];

export function TeachingForm({ event, header }: { event: PanelEvent; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const zoneOptions = useZones(event.panelId).map(({ code, name }) => ({ value: code, title: name === '' ? code : `${code} · ${name}` }));
  const [meaning, setMeaning] = useState<PhraseMeaning | null>(null);
  const [zoneCode, setZoneCode] = useState(event.zoneCode);
  const hasZone = ZONE_MEANINGS.includes(meaning);

  const teaching = useServiceMutation(teachPhrase, {
    onSuccess: ({ event: { isRejection }, answeredCommand }) => {
      const message = answeredCommand && !isRejection
        ? t('profiles.teaching.savedAndConfirmed', { action: t(`commands.actions.${answeredCommand.action}`) })
        : t('profiles.teaching.saved');
      showNotice({ tone: 'positive', message });
      navigation.goBack();
    },
  });

  function saveMeaning(): void {
    if (meaning !== null) {
      teaching.mutate({ eventId: event.id, meaning, zoneCode: hasZone ? zoneCode : null });
    }
  }

  return (
    <ScrollScreen header={header} footer={<Button label={t('profiles.teaching.save')} disabled={meaning === null || teaching.isPending} onPress={saveMeaning} />}>
      <Card className="gap-1 p-4">
        <Text variant="heading" numberOfLines={8}>{t('common.quotation', { text: event.rawText })}</Text>
        <Text variant="caption" color="muted">{t('profiles.teaching.currentMeaning', { title: getEventTitle(event, t) })}</Text>
      </Card>
      <MeaningPicker value={meaning} onChange={setMeaning} />
      {hasZone && (
        <SelectField
          label={t('profiles.teaching.zone')}
          options={[{ value: null, title: t('profiles.teaching.noZone') }, ...zoneOptions]}
          value={zoneCode}
          onChange={setZoneCode}
        />
      )}
      <FieldMessage hint={t('profiles.teaching.hint')} />
    </ScrollScreen>
  );
}
