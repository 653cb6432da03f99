import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, SwitchRow } from '@/components/ui';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { deleteLinkToken, generateLinkToken } from '@/lib/services/message/alert-link.service';
import { requestConfirmation } from '@/stores/confirmation-store';

export function LinkSwitch({ panelId, isEnabled }: { panelId: string; isEnabled: boolean }): ReactNode {
  const { t } = useTranslation();
  const generation = useServiceMutation(generateLinkToken);
  const deletion = useServiceMutation(deleteLinkToken);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('alertLink.deletion.title'),
      description: t('alertLink.deletion.description'),
      confirmLabel: t('alertLink.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(panelId);
    }
  }

  return (
    <ListGroup>
      <SwitchRow
        icon="link-variant"
        tone={isEnabled ? 'positive' : 'neutral'}
        title={t('alertLink.switch')}
        subtitle={t(isEnabled ? 'common.on' : 'common.off')}
        value={isEnabled}
        disabled={generation.isPending || deletion.isPending}
        onChange={value => value ? generation.mutate(panelId) : void confirmDeletion()}
      />
    </ListGroup>
  );
}
