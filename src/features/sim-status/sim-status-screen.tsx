import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { StackHeader } from '@/components/layout/stack-header';
import { ListGroup, ListRow, NoticeCard } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useSimStatus } from '@/hooks/use-sim-status';
import { useTimeFormat } from '@/hooks/use-time-format';
import { SimChecklist } from './components/sim-checklist';
import { TopUpRow } from './components/top-up-row';

export function SimStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useTimeFormat();
  const panel = useActivePanel();
  const { lastHeardAt, warningReason, silentDayCount } = useSimStatus(panel.id);

  return (
    <ScrollScreen header={<StackHeader title={t('simStatus.title')} subtitle={panel.name} />}>
      {warningReason && (
        <NoticeCard
          icon="sim-alert-outline"
          tone="warning"
          title={t(`simStatus.warnings.${warningReason}`, { days: silentDayCount })}
          subtitle={t('simStatus.warningDescription')}
        />
      )}
      <ListGroup>
        <ListRow icon="sim-outline" tone="info" title={t('panels.simNumber')} subtitle={panel.simNumber} />
        <ListRow
          icon="message-text-clock-outline"
          tone={lastHeardAt === null || warningReason ? 'neutral' : 'positive'}
          title={t('simStatus.lastHeard')}
          subtitle={lastHeardAt === null ? t('simStatus.neverHeard') : formatInstant(lastHeardAt)}
        />
        <TopUpRow />
      </ListGroup>
      <SimChecklist />
    </ScrollScreen>
  );
}
