import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/base/date-time-field';
import { useCurrentTime } from '@/hooks/use-current-time';

type ReceivedTimeFieldProps = {
  /** Undefined means now. */
  at: number | undefined;
  onChange: (at: number) => void;
};

export function ReceivedTimeField({ at, onChange }: ReceivedTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime('minute');

  return (
    <DateTimeField
      parts={[
        { mode: 'date', label: t('paste.receivedDate') },
        { mode: 'time', label: t('paste.receivedTime'), valueText: at === undefined ? t('paste.now') : undefined },
      ]}
      value={at ?? now}
      onChange={onChange}
    />
  );
}
