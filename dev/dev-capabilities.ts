import type { Capabilities } from '@/types/capabilities';
import { Platform } from 'react-native';
import { deviceLocale } from '@/lib/device/device-locale';
import { secretStore } from '@/lib/device/secret-store';
import { browserSecretStore } from './browser/browser-secret-store';
import { devCameraCapabilities } from './dev-camera-capabilities';
import { devFileTransfer } from './dev-file-transfer';
import { createFakeCapabilities } from './fakes/fake-capabilities';
import { FakeDateTimePicker } from './fakes/fake-date-time-picker';
import { overlaySmsComposer } from './overlay/dev-phone-store';

export const fakes = createFakeCapabilities();

export const devCapabilities: Capabilities = {
  ...fakes,
  ...devCameraCapabilities,
  fileTransfer: devFileTransfer,
  smsComposer: overlaySmsComposer,
  secretStore: Platform.OS === 'web' ? browserSecretStore : secretStore,
  deviceLocale,
  DateTimePicker: FakeDateTimePicker,
};
