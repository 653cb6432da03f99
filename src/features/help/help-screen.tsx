import type { ReactNode } from 'react';
import type { RowContentProps } from '@/components/ui';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ScrollScreen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { NoticeCard, Section, Text } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';

const PANEL_TOPICS = [
  { topic: 'intercom', icon: 'phone-in-talk', tone: 'info' },
  { topic: 'memos', icon: 'microphone', tone: 'violet' },
  { topic: 'alarmMessage', icon: 'record-rec', tone: 'violet' },
  { topic: 'speedDial', icon: 'phone-outgoing', tone: 'info' },
  { topic: 'tamper', icon: 'shield-alert', tone: 'neutral' },
  { topic: 'accessories', icon: 'dialpad', tone: 'positive' },
] as const;

const PLATFORM_ICONS = { ios: 'apple', android: 'android' } as const;

function HelpCard({ text, ...heading }: RowContentProps & { text: string }): ReactNode {
  return <NoticeCard {...heading}><Text selectable color="muted">{text}</Text></NoticeCard>;
}

export function HelpScreen(): ReactNode {
  const { t } = useTranslation();
  const { simNumber } = useActivePanel();
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';

  return (
    <ScrollScreen header={<StackHeader title={t('help.title')} />}>
      <HelpCard icon="bell-off" tone="warning" title={t('help.cannotWake.title')} text={t('help.cannotWake.text', { simNumber })} />
      <Section title={t('help.doNotDisturb.title')} footnote={t('help.doNotDisturb.footnote')}>
        <HelpCard icon={PLATFORM_ICONS[platform]} title={t(`help.doNotDisturb.${platform}.title`)} text={t(`help.doNotDisturb.${platform}.text`)} />
      </Section>
      <Section title={t('help.panelFeatures')} footnote={t('help.panelFootnote')}>
        {PANEL_TOPICS.map(({ topic, ...appearance }) => (
          <HelpCard key={topic} {...appearance} title={t(`help.topics.${topic}.title`)} text={t(`help.topics.${topic}.text`)} />
        ))}
      </Section>
    </ScrollScreen>
  );
}
