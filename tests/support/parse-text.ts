import { BUILT_IN_PROFILES } from '@/lib/protocol/built-in-profiles';
import { parseMessage } from '@/lib/protocol/parser/parse-message';

/** Parses `text` with a built-in profile. `zoneNames` maps zone codes to names. */
export function parseText(text: string, { profileId = 'default', panelName = 'Lake house', zoneNames = {}, taughtPhrases = [] } = {}) {
  const profile = { ...BUILT_IN_PROFILES.find(({ id }) => id === profileId), taughtPhrases };
  const zones = Object.entries(zoneNames).map(([code, name]) => ({ code, name }));
  return parseMessage(text, { profile, panelName, zones });
}
