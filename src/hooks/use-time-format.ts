import type { TimeFormat } from '@/lib/i18n/time-format';
import { useTranslation } from 'react-i18next';
import { createTimeFormat } from '@/lib/i18n/time-format';
import { useCurrentTime } from './use-current-time';
import { useDependencies } from './use-dependencies';

export function useTimeFormat(): TimeFormat {
  const { t } = useTranslation();
  const { deviceLocale } = useDependencies();
  const today = useCurrentTime('day');
  return createTimeFormat({ t, today, uses24HourClock: deviceLocale.uses24HourClock() });
}
