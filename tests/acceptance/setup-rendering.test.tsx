import { advanceTime, fillField, pressButton } from '../support/app-driver';
import { listRendersOutside } from '../support/render-tracking';
import { createPlatformSyncFixture, launchSetupScreen } from '../support/sync-driver';

it.each([
  { linkName: 'RFID Cards', rowName: 'Card 1', label: 'Card label', fieldName: 'label' },
  { linkName: 'Alert Numbers', rowName: 'Add text number', label: 'Phone number', fieldName: 'number' },
  { linkName: 'Contact ID', label: 'Centre number', fieldName: 'centreNumber' },
  { linkName: 'Contact ID', label: 'Account code', fieldName: 'account' },
  { linkName: 'Contact ID', label: 'Cycle report hours', fieldName: 'cycleHours' },
  { linkName: 'Command profiles', rowName: /^Edit commands/, label: 'Profile name', fieldName: 'name' },
  { linkName: 'Command profiles', rowName: /^Edit commands/, label: 'Instant', fieldName: 'attributeCodes.instant' },
])('renders only the field "$label" on a keystroke', async ({ linkName, rowName, label, fieldName }) => {
  await launchSetupScreen(await createPlatformSyncFixture(), linkName);
  if (rowName) {
    await pressButton(rowName);
  }
  // The first edit also enables the question about unsaved edits.
  await fillField(label, '1');
  await advanceTime(1000);

  expect(await listRendersOutside(element => element.props.name === fieldName, () => fillField(label, '12'))).toEqual([]);
});
