import type { TimeFormat } from '@/lib/i18n/time-format';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createTimeFormat } from '@/lib/i18n/time-format';
import { useCurrentTime } from './use-current-time';
import { useDependencies } from './use-dependencies';

/** A query, so that the native call runs at each refresh (resume included) and not at each render. */
function use24HourClock(): boolean {
  const { deviceLocale } = useDependencies();
  const readSetting = (): boolean => deviceLocale.uses24HourClock();
  return useQuery({ queryKey: ['uses-24-hour-clock'], queryFn: readSetting, initialData: readSetting }).data;
}

export function useTimeFormat(): TimeFormat {
  const { t } = useTranslation();
  const today = useCurrentTime('day');
  const uses24HourClock = use24HourClock();
  return useMemo(() => createTimeFormat({ t, today, uses24HourClock }), [t, today, uses24HourClock]);
}
