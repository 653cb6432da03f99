import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createPanelFixture } from '../support/panel-fixture';
import { launchSetupScreen } from '../support/sync-driver';

beforeEach(async () => {
  await launchSetupScreen(await createPanelFixture(), 'Help');
});

it('names the number to let through Do Not Disturb', () => {
  expect(screen.getByText(/Save \+447700900123 as a contact, and let it through Do Not Disturb/)).toBeOnTheScreen();
});

it('gives the Do Not Disturb steps of this platform', () => {
  expect(screen.getByText(Platform.select({ ios: /Emergency Bypass/, android: /starred contacts/ }))).toBeOnTheScreen();
});

it('covers the features that are operated at the panel', () => {
  const expectedTitles = ['Intercom and listen-in', 'Memos', 'Recorded alarm message', 'Speed dial', 'Tamper', 'Wireless siren and keypad'];

  expect(expectedTitles.filter(title => screen.queryByText(title))).toEqual(expectedTitles);
});
