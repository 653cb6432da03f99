import type { ReactNode } from 'react';
import type { License } from '../licenses/licenses';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '@/components/ui';
import { LICENSES } from '../licenses/licenses';

const MAX_NAMED_COMPONENT_COUNT = 3;

export function LicenseSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function describeComponents({ components }: License): string {
    return components.length > MAX_NAMED_COMPONENT_COUNT
      ? t('settings.licenses.componentCount', { count: components.length })
      : components.map(component => component.name).join(', ');
  }

  return (
    <Section title={t('settings.licenses.title')} footnote={t('settings.licenses.footnote')}>
      <ListGroup>
        {LICENSES.map(license => (
          <ListRow
            key={license.id}
            title={license.title}
            subtitle={describeComponents(license)}
            onPress={() => navigation.navigate('License', { licenseId: license.id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
