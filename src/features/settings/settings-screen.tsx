import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/tab-header';
import { NoticeCard } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { AppearanceSection } from './components/appearance-section';
import { LinkSection } from './components/link-section';
import { SecuritySection } from './components/security-section';
import { PANEL_LINKS, SETUP_LINKS, SUPPORT_LINKS, TRANSFER_LINKS } from './settings-links';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();

  return (
    <ScrollScreen header={<TabHeader title={t('common.tabs.Settings')} subtitle={panel.name} />}>
      <LinkSection title={t('settings.sections.panel')} links={PANEL_LINKS} />
      {panel.controlOnly
        ? <NoticeCard icon="eye-off-outline" title={t('settings.controlOnly.notice.title')} subtitle={t('settings.controlOnly.notice.description')} />
        : <LinkSection title={t('settings.sections.setup')} links={SETUP_LINKS} />}
      <SecuritySection />
      <LinkSection title={t('settings.sections.transfer')} links={TRANSFER_LINKS} />
      <AppearanceSection />
      <LinkSection title={t('settings.sections.support')} links={SUPPORT_LINKS} />
    </ScrollScreen>
  );
}
