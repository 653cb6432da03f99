import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, ListGroup, ListRow, Section, Text } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';

export function AddressSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { address } = useActivePanel();

  return (
    <Section title={t('alarmResponse.addressTitle')} footnote={t('alarmResponse.safetyAdvice')}>
      {address === ''
        ? (
            <ListGroup>
              <ListRow icon="map-marker-plus-outline" title={t('alarmResponse.addAddress')} onPress={() => navigation.navigate('EmergencyDetails')} />
            </ListGroup>
          )
        : <Card className="p-4"><Text selectable variant="title">{address}</Text></Card>}
    </Section>
  );
}
