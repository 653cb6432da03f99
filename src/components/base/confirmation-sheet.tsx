import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components/ui';
import { useConfirmationRequest } from '@/stores/confirmation-store';

/** Answers `requestConfirmation`. */
export function ConfirmationSheet(): ReactNode {
  const { t } = useTranslation();
  const request = useConfirmationRequest();

  return request && (
    <Sheet key={request.title} title={request.title} description={request.description} onClose={() => request.resolveRequest(false)}>
      <Button variant={request.isDestructive ? 'danger' : 'primary'} label={request.confirmLabel} onPress={() => request.resolveRequest(true)} />
      <Button variant="secondary" label={request.cancelLabel ?? t('common.cancel')} onPress={() => request.resolveRequest(false)} />
    </Sheet>
  );
}
