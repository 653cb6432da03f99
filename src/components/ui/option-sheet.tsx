import type { ReactNode } from 'react';
import type { RowContentProps } from './list-row';
import { ListGroup } from './list-group';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export type Option<T> = RowContentProps & { value: T };

type OptionSheetProps<T> = {
  title: string;
  description?: string;
  options: Option<T>[];
  value: T | undefined;
  /** Shown below the options. */
  children?: ReactNode;
  onSelect: (value: T) => void;
  onClose: () => void;
};

/** A sheet with one choice among `options`. It closes when the user chooses. */
export function OptionSheet<T>({ options, value, children, onSelect, ...sheetProps }: OptionSheetProps<T>): ReactNode {
  function selectOption(optionValue: T): void {
    sheetProps.onClose();
    onSelect(optionValue);
  }

  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map(({ value: optionValue, ...content }) => (
          <ListRow key={String(optionValue)} {...content} isSelected={optionValue === value} onPress={() => selectOption(optionValue)} />
        ))}
      </ListGroup>
      {children}
    </Sheet>
  );
}
