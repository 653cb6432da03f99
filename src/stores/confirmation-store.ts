import { t } from 'i18next';
import { createRequestStore } from './create-request-store';

type Confirmation = {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export const { useRequest: useConfirmationRequest, openRequest: requestConfirmation } = createRequestStore<Confirmation>();

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t('common.discard.title'),
    description: t('common.discard.description'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  });
}
