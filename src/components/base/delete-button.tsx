import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { requestConfirmation } from '@/stores/confirmation-store';

type DeleteButtonProps = {
  label: string;
  question: string;
  consequence: string;
  disabled?: boolean;
  className?: string;
  onConfirm: () => void;
};

/** Asks `question` before it calls `onConfirm`. */
export function DeleteButton({ question, consequence, onConfirm, ...buttonProps }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();

  async function confirmDeletion(): Promise<void> {
    if (await requestConfirmation({ title: question, description: consequence, confirmLabel: t('common.delete'), isDestructive: true })) {
      onConfirm();
    }
  }

  return <Button variant="danger" icon="trash-can-outline" {...buttonProps} onPress={() => void confirmDeletion()} />;
}
