import type { ReactNode } from 'react';
import type { Option, SelectFieldProps, SwitchRowProps, TextFieldProps } from '@/components/ui';
import { View } from 'react-native';
import { Chip, FieldMessage, Section, SelectField, SwitchRow, TextField } from '@/components/ui';
import { useFieldContext, useFieldError } from './form-context';

export function FormTextField(props: Omit<TextFieldProps, 'value'>): ReactNode {
  const field = useFieldContext<string>();
  return <TextField {...props} value={field.state.value} error={useFieldError()} onChangeText={field.handleChange} />;
}

export function FormSelectField<T>(props: Omit<SelectFieldProps<T>, 'value' | 'onChange'>): ReactNode {
  const field = useFieldContext<T>();
  return <SelectField {...props} value={field.state.value} error={useFieldError()} onChange={value => field.handleChange(() => value)} />;
}

export function FormSwitchRow(props: Omit<SwitchRowProps, 'value' | 'onChange'>): ReactNode {
  const field = useFieldContext<boolean>();
  return <SwitchRow {...props} value={field.state.value} onChange={field.handleChange} />;
}

type FormChipFieldProps<T> = {
  label: string;
  hint?: string;
  options: Option<T>[];
};

/** One choice among a few short options. */
export function FormChipField<T>({ label, hint, options }: FormChipFieldProps<T>): ReactNode {
  const field = useFieldContext<T>();

  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1 xs:gap-2">
        {options.map(({ title, value }) => (
          <Chip key={title} role="radio" label={title} isSelected={value === field.state.value} onPress={() => field.handleChange(() => value)} />
        ))}
      </View>
      <FieldMessage hint={hint} error={useFieldError()} />
    </Section>
  );
}
