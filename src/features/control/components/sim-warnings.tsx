import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useSimStatus } from '@/hooks/use-sim-status';

function describeTopUp(dayCount: number, t: TFunction): string {
  if (dayCount === 0) {
    return t('simStatus.topUp.dueToday');
  }
  return t(dayCount > 0 ? 'simStatus.topUp.dueIn' : 'simStatus.topUp.overdue', { count: Math.abs(dayCount) });
}

export function SimWarnings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { warningReason, silentDayCount, daysUntilTopUp } = useSimStatus(useActivePanel().id);

  function openSimStatus(): void {
    navigation.navigate('SimStatus');
  }

  if (warningReason === null && daysUntilTopUp === null) {
    return null;
  }
  return (
    <ListGroup>
      {warningReason !== null && (
        <ListRow
          icon="sim-alert-outline"
          tone="warning"
          title={t(`simStatus.warnings.${warningReason}`, { days: silentDayCount })}
          subtitle={t('simStatus.openChecklist')}
          onPress={openSimStatus}
        />
      )}
      {daysUntilTopUp !== null && (
        <ListRow
          icon="calendar-clock-outline"
          tone={daysUntilTopUp < 0 ? 'danger' : 'warning'}
          title={t('simStatus.topUp.warning')}
          subtitle={describeTopUp(daysUntilTopUp, t)}
          onPress={openSimStatus}
        />
      )}
    </ListGroup>
  );
}
