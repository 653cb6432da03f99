import * as screenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { screenPrivacy } from './screen-privacy';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

it.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])('setEnabled(%s) calls the function that the platform implements', async (isEnabled, expectedFunctionNames) => {
  await screenPrivacy.setEnabled(isEnabled);

  expect(screenCapture[expectedFunctionNames[Platform.OS]]).toHaveBeenCalledTimes(1);
});
