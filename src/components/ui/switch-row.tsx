import type { ReactNode } from 'react';
import type { RowContentProps } from './list-row';
import { Switch } from 'react-native';
import { ListRow } from './list-row';

export type SwitchRowProps = Omit<RowContentProps, 'trailing'> & {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, disabled, onChange, ...content }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...content}
      trailing={(
        <Switch
          accessible
          aria-checked={value}
          aria-disabled={disabled}
          aria-label={content.title}
          value={value}
          disabled={disabled}
          hitSlop={12}
          thumbColorClassName="accent-on-media"
          trackColorOnClassName="accent-accent"
          trackColorOffClassName="accent-outline"
          onValueChange={onChange}
        />
      )}
    />
  );
}
