import type { ReactNode } from 'react';
import type { HistoryQuery } from '@/lib/services/event/history.service';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { exportHistory } from '@/lib/services/event/history-export.service';

export function ExportButton({ query, disabled }: { query: HistoryQuery; disabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useServiceMutation(exportHistory);

  return (
    <IconButton
      icon={isPending ? 'timer-sand' : 'export-variant'}
      label={t('events.csv.button')}
      disabled={disabled || isPending}
      onPress={() => mutate(query)}
    />
  );
}
