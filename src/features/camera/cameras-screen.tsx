import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/layout/screen';
import { TabHeader } from '@/components/layout/tab-header';
import { EmptyState } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';

export function CamerasScreen(): ReactNode {
  const { t } = useTranslation();
  const panel = useActivePanel();

  return (
    <ScrollScreen header={<TabHeader title={t('common.tabs.Camera')} subtitle={panel.name} />}>
      <EmptyState icon="cctv" title={t('camera.empty.title')} description={t('camera.empty.description')} />
    </ScrollScreen>
  );
}
