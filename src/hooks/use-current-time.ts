import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';

/** Returns the start of the current minute or day, and renders again when that changes. */
export function useCurrentTime(unit: 'minute' | 'day'): number {
  const readTime = (): number => dayjs().startOf(unit).valueOf();
  return useQuery({ queryKey: ['current-time', unit], queryFn: readTime, initialData: readTime }).data;
}
