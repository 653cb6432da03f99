import { createFormHook } from '@tanstack/react-form';
import { DiscardGuard } from './discard-guard';
import { fieldContext, formContext } from './form-context';
import { FormChipField, FormSelectField, FormSwitchRow, FormTextField } from './form-fields';
import { SubmitButton } from './submit-button';

export const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: {
    TextField: FormTextField,
    SelectField: FormSelectField,
    ChipField: FormChipField,
    SwitchRow: FormSwitchRow,
  },
  formComponents: { SubmitButton, DiscardGuard },
});
