import { t } from 'i18next';
import { create } from 'zustand';

type Confirmation = {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type ConfirmationState = {
  request: Confirmation & { answer: (isConfirmed: boolean) => void } | null;
};

export const useConfirmationStore = create<ConfirmationState>(() => ({ request: null }));

/** Opens the confirmation sheet and resolves to the user's answer. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  useConfirmationStore.getState().request?.answer(false);
  return new Promise((resolve) => {
    function answer(isConfirmed: boolean): void {
      useConfirmationStore.setState({ request: null });
      resolve(isConfirmed);
    }
    useConfirmationStore.setState({ request: { ...confirmation, answer } });
  });
}

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t('common.discard.title'),
    description: t('common.discard.description'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  });
}
