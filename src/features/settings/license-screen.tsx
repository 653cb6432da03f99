import type { RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { RootStackParamList } from '@/types/routes';
import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { Card, ListGroup, ListRow, Section, Text } from '@/components/ui';
import { getLicense } from './licenses/licenses';

export function LicenseScreen(): ReactNode {
  const { t } = useTranslation();
  const { licenseId } = useRoute<RouteProp<RootStackParamList, 'License'>>().params;
  const { title, components, paragraphs } = getLicense(licenseId);

  return (
    <ScrollScreen header={<StackHeader title={title} />}>
      <Section title={t('settings.licenses.components')}>
        <ListGroup>
          {components.map(({ name, attribution }) => <ListRow key={name} title={name} subtitle={attribution} />)}
        </ListGroup>
      </Section>
      <Section title={t('settings.licenses.text')}>
        <Card className="gap-3 p-3.5">
          {paragraphs.map(paragraph => <Text key={paragraph} variant="caption" accessibilityLanguage="en">{paragraph}</Text>)}
        </Card>
      </Section>
    </ScrollScreen>
  );
}
