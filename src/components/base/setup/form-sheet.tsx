import type { AnyFormApi } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useStore } from '@tanstack/react-form';
import { Sheet } from '@/components/ui';
import { confirmDiscard } from '@/stores/confirmation-store';

type FormSheetProps = {
  form: AnyFormApi;
  title: string;
  description?: string;
  children: ReactNode;
  onClose: () => void;
};

/** A sheet that asks before it closes while `form` has unsaved edits. */
export function FormSheet({ form, onClose, ...sheetProps }: FormSheetProps): ReactNode {
  const hasEdits = useStore(form.store, state => !state.isDefaultValue);

  async function requestClose(): Promise<void> {
    if (!hasEdits || await confirmDiscard()) {
      onClose();
    }
  }

  return <Sheet {...sheetProps} hasUnsavedInput={hasEdits} onClose={() => void requestClose()} />;
}
