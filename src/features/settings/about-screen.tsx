import type { ReactNode } from 'react';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollScreen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { IconTile, ListGroup, ListRow, Section, Text } from '@/components/ui';
import { LicenseSection } from './components/license-section';

const PRIVACY_TOPICS = [
  { topic: 'storage', icon: 'cellphone-lock', tone: 'positive' },
  { topic: 'passwords', icon: 'key-outline', tone: 'warning' },
  { topic: 'messages', icon: 'message-lock-outline', tone: 'info' },
  { topic: 'cameras', icon: 'video-outline', tone: 'violet' },
] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollScreen header={<StackHeader title={t('settings.links.About')} />}>
      <View className="items-center py-3">
        <IconTile icon="lock" tone="accent" size="large" />
        <Text variant="title" className="mt-3">Nightlatch</Text>
        <Text color="muted">{t('settings.about.version', { version: Constants.expoConfig?.version })}</Text>
      </View>
      <Section title={t('settings.about.privacy')}>
        <ListGroup>
          {PRIVACY_TOPICS.map(({ topic, icon, tone }) => (
            <ListRow key={topic} icon={icon} tone={tone} title={t(`settings.about.${topic}.title`)} subtitle={t(`settings.about.${topic}.description`)} />
          ))}
        </ListGroup>
      </Section>
      <LicenseSection />
    </ScrollScreen>
  );
}
