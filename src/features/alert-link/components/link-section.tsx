import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Section, showNotice, Text } from '@/components/ui';
import { useServiceMutation } from '@/hooks/use-service-mutation';
import { formatAlertLink } from '@/lib/protocol/alert-link';
import { PASSWORD_MASK } from '@/lib/protocol/redaction';
import { generateLinkToken } from '@/lib/services/message/alert-link.service';
import { requestConfirmation } from '@/stores/confirmation-store';

export function LinkSection({ panelId }: { panelId: string }): ReactNode {
  const { t } = useTranslation();
  const regeneration = useServiceMutation(generateLinkToken, {
    onSuccess: () => showNotice({ tone: 'positive', message: t('alertLink.regeneration.done') }),
  });

  async function confirmRegeneration(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('alertLink.regeneration.title'),
      description: t('alertLink.regeneration.description'),
      confirmLabel: t('alertLink.regeneration.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      regeneration.mutate(panelId);
    }
  }

  return (
    <Section title={t('alertLink.link.title')} footnote={t('alertLink.link.footnote')}>
      <Card className="gap-3 p-3.5">
        <Text>{formatAlertLink(PASSWORD_MASK)}</Text>
        <Button
          variant="secondary"
          icon="refresh"
          label={t('alertLink.regeneration.button')}
          disabled={regeneration.isPending}
          onPress={() => void confirmRegeneration()}
        />
      </Card>
    </Section>
  );
}
