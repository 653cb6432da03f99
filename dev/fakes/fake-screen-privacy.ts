import type { ScreenPrivacy } from '@/types/capabilities';

export type FakeScreenPrivacy = ScreenPrivacy & { isEnabled: boolean };

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  const screenPrivacy: FakeScreenPrivacy = {
    isEnabled: false,
    async setEnabled(isEnabled) {
      screenPrivacy.isEnabled = isEnabled;
    },
  };
  return screenPrivacy;
}
