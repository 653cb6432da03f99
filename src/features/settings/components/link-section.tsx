import type { ReactNode } from 'react';
import type { SettingsLink } from '../settings-links';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '@/components/ui';

export function LinkSection({ title, links }: { title: string; links: SettingsLink[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={title}>
      <ListGroup>
        {links.map(({ routeName, icon, tone }) => (
          <ListRow key={routeName} icon={icon} tone={tone} title={t(`settings.links.${routeName}`)} onPress={() => navigation.navigate(routeName)} />
        ))}
      </ListGroup>
    </Section>
  );
}
