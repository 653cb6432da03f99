import type { ReactNode } from 'react';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { Button, NoticeCard, showNotice, Text } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useDependencies } from '@/hooks/use-dependencies';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { copyAlertLink, findLinkToken } from '@/lib/services/message/alert-link.service';
import { AutomationSteps } from './components/automation-steps';
import { LinkSection } from './components/link-section';
import { LinkSwitch } from './components/link-switch';

export function AlertLinkScreen(): ReactNode {
  const { t } = useTranslation();
  const dependencies = useDependencies();
  const panel = useActivePanel();
  const { data: isEnabled, isError, refetch } = useQuery({
    queryKey: ['alert-link', panel.id],
    queryFn: async () => await findLinkToken(dependencies, panel.id) !== null,
  });
  const { mutate: copyLink } = useServiceMutation(copyAlertLink, {
    onSuccess: () => showNotice({ tone: 'positive', message: t('alertLink.copied') }),
  });

  return (
    <ScrollScreen
      header={<StackHeader title={t('alertLink.title')} subtitle={panel.name} />}
      footer={isEnabled && <Button icon="content-copy" label={t('alertLink.copy')} onPress={() => copyLink(panel.id)} />}
    >
      {isError && (
        <NoticeCard icon="alert-circle-outline" tone="danger" title={t('alertLink.unreadable')}>
          <Button variant="secondary" size="compact" label={t('common.retry')} onPress={() => void refetch()} />
        </NoticeCard>
      )}
      {isEnabled !== undefined && <LinkSwitch panelId={panel.id} isEnabled={isEnabled} />}
      <Text color="muted" className="px-1">{t('alertLink.description')}</Text>
      {isEnabled && <LinkSection panelId={panel.id} />}
      <AutomationSteps simNumber={panel.simNumber} />
    </ScrollScreen>
  );
}
