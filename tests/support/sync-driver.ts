import { Platform } from 'react-native';
import { createFakeSmsComposer } from '../../dev/fakes/fake-sms-composer';
import { launchApp, openTab, pressButton } from './app-driver';
import { createSyncFixture } from './sync-fixture';

/** A sync fixture whose composer reports what the platform under test does. */
export async function createPlatformSyncFixture() {
  const fixture = await createSyncFixture();
  fixture.dependencies.smsComposer = createFakeSmsComposer(Platform.OS === 'android' ? 'unknown' : 'sent');
  return fixture;
}

/** Launches the app and opens a screen from Settings. */
export async function launchSetupScreen({ dependencies }, linkName: string) {
  await launchApp(dependencies);
  await openTab('Settings');
  await pressButton(linkName);
}

/** Delivers the newest message to the simulator and copies the reply. */
export function copySimulatorReply({ dependencies, simulator, readSentTexts }) {
  return dependencies.clipboard.writeText(simulator.receiveSms(readSentTexts().at(-1)));
}
