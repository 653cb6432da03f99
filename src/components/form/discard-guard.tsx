import type { ReactNode } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useStore } from '@tanstack/react-form';
import { confirmDiscard } from '@/stores/confirmation-store';
import { useFormContext } from './form-context';

/** Asks before the user leaves a screen whose form has unsaved edits. */
export function DiscardGuard(): ReactNode {
  const navigation = useNavigation();
  const form = useFormContext();
  const hasEdits = useStore(form.store, state => !state.isDefaultValue);

  usePreventRemove(hasEdits, async ({ data }) => {
    // Reads the live state: a form that navigates from `onSubmit`, or after `reset`, has not rendered again yet.
    if (form.state.isSubmitting || form.state.isDefaultValue || await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  return null;
}
