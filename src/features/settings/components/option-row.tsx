import type { ReactNode } from 'react';
import type { IconName, Option, Tone } from '@/components/ui';
import { useState } from 'react';
import { Icon, ListRow, OptionSheet, Text } from '@/components/ui';

type OptionRowProps<T> = {
  title: string;
  icon: IconName;
  tone: Tone;
  options: Option<T>[];
  value: T;
  onChange: (value: T) => void;
};

/** A row that shows the current choice and opens a sheet with `options`. */
export function OptionRow<T>({ options, value, onChange, ...content }: OptionRowProps<T>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        {...content}
        trailing={(
          <>
            <Text color="muted" className="-mr-2 max-w-28 text-right">{options.find(option => option.value === value)?.title}</Text>
            <Icon name="chevron-right" size={22} color="muted" />
          </>
        )}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet title={content.title} options={options} value={value} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
