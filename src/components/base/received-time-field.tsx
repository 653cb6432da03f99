import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '@/hooks/use-current-time';
import { DateTimeField } from './date-time-field';

type ReceivedTimeFieldProps = {
  /** Undefined means now. */
  at: number | undefined;
  error?: string;
  onChange: (at: number) => void;
};

export function ReceivedTimeField({ at, error, onChange }: ReceivedTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime('minute');

  return (
    <DateTimeField
      parts={[
        { mode: 'date', label: t('paste.receivedDate') },
        { mode: 'time', label: t('paste.receivedTime'), valueText: at === undefined ? t('paste.now') : undefined },
      ]}
      value={at ?? now}
      error={error}
      onChange={onChange}
    />
  );
}
