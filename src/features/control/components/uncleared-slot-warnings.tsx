import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui';
import { useActivePanel } from '@/hooks/use-active-panel';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { listUnclearedSlots } from '@/lib/services/setup/setup-query.service';

const WARNINGS = [
  { action: 'schedSet', routeName: 'Schedules' },
  { action: 'numbersSet', routeName: 'AlertNumbers' },
] as const;

/** Warns about a removed schedule or number that the panel may still use. */
export function UnclearedSlotWarnings(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const panel = useActivePanel();
  const slots = useDatabaseQuery(['uncleared-slots', panel.id], database => listUnclearedSlots(database, panel.id));
  const warnings = WARNINGS.filter(({ action }) => slots.some(slot => slot.action === action));

  return warnings.length > 0 && !panel.controlOnly && (
    <ListGroup>
      {warnings.map(({ action, routeName }) => (
        <ListRow
          key={action}
          icon="alert-outline"
          tone="warning"
          title={t(`control.unclearedSlots.${action}`)}
          subtitle={t('control.unclearedSlots.description')}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </ListGroup>
  );
}
