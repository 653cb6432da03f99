import type { Capabilities } from '@/types/capabilities';
import { Platform } from 'react-native';
import { DateTimePicker } from '@/lib/device/date-time-picker';
import { deviceLocale } from '@/lib/device/device-locale';
import { fileTransfer } from '@/lib/device/file-transfer';
import { secretStore } from '@/lib/device/secret-store';
import { snapshotStore } from '@/lib/device/snapshot-store';
import { browserFileTransfer } from './browser/browser-file-transfer';
import { browserSecretStore } from './browser/browser-secret-store';
import { browserSnapshotStore } from './browser/browser-snapshot-store';
import { DevCameraPlayer } from './dev-camera-player';
import { fetchFromFakeCamera } from './dev-fetch';
import { createFakeCapabilities } from './fakes/fake-capabilities';
import { FakeDateTimePicker } from './fakes/fake-date-time-picker';
import { overlaySmsComposer } from './overlay/dev-phone-store';

const phoneCapabilities = { secretStore, fileTransfer, snapshotStore, DateTimePicker };

const browserCapabilities = {
  secretStore: browserSecretStore,
  fileTransfer: browserFileTransfer,
  snapshotStore: browserSnapshotStore,
  DateTimePicker: FakeDateTimePicker,
};

export const fakes = createFakeCapabilities();

export const devCapabilities: Capabilities = {
  ...fakes,
  ...(Platform.OS === 'web' ? browserCapabilities : phoneCapabilities),
  deviceLocale,
  smsComposer: overlaySmsComposer,
  fetch: fetchFromFakeCamera,
  CameraPlayer: DevCameraPlayer,
};
