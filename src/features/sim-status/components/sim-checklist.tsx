import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '@/components/ui';

const CHECKS = [
  { key: 'call', icon: 'phone' },
  { key: 'credit', icon: 'credit-card-outline' },
  { key: 'signal', icon: 'signal' },
  { key: 'network', icon: 'radio-tower' },
  { key: 'password', icon: 'form-textbox-password' },
] as const;

export function SimChecklist(): ReactNode {
  const { t } = useTranslation();

  return (
    <Section title={t('simStatus.checklistTitle')}>
      <ListGroup>
        {CHECKS.map(({ key, icon }) => (
          <ListRow key={key} icon={icon} title={t(`simStatus.checks.${key}.title`)} subtitle={t(`simStatus.checks.${key}.description`)} />
        ))}
      </ListGroup>
    </Section>
  );
}
