import { useIsFocused } from '@react-navigation/native';
import { useAnnounceOnChange } from '@/hooks/use-announce-on-change';

/** The Zones tab stays mounted below other screens, which show the same notices. */
export function useAnnounceWhileFocused(message: string | null): void {
  const isFocused = useIsFocused();
  useAnnounceOnChange(isFocused ? message : null);
}
