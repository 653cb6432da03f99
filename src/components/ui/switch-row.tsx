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
          // Switch does not map `aria-*` props to native ones.
          accessibilityLabel={content.title}
          accessibilityState={{ checked: value, disabled }}
          style={{ alignSelf: 'center' }}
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
