import { screen } from '@testing-library/react-native';
import { advanceTime, fillField, launchApp, pressButton } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';

let dependencies;

beforeEach(async () => {
  ({ dependencies } = await createPanelFixture());
});

it('disables the command buttons on a device without SMS', async () => {
  dependencies.smsComposer.isAvailable = async () => false;
  await launchApp(dependencies);

  expect(screen.getByText('This device cannot send text messages')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Away Arm' })).toBeDisabled();
});

it('shows a notice for Call Panel on a device without telephony', async () => {
  dependencies.dialer.isAvailable = async () => false;
  await launchApp(dependencies);

  await pressButton('Call Panel');

  expect(screen.getByText('This device cannot make phone calls')).toBeOnTheScreen();
});

it('asks for a missing password and then opens the composer', async () => {
  dependencies.secretStore.secrets.clear();
  await launchApp(dependencies);

  await pressButton('Away Arm');
  await fillField('Panel password', '0042');
  await pressButton('Save password');

  expect(dependencies.smsComposer.messages).toMatchObject([{ text: '00421' }]);
});

describe('after a composer error', () => {
  beforeEach(async () => {
    dependencies.smsComposer.send = () => Promise.reject(new Error('No messaging app'));
    await launchApp(dependencies);
    await pressButton('Away Arm');
    await advanceTime(10_000);
  });

  it('disables the command buttons', () => {
    expect(screen.getByRole('button', { name: 'Disarm' })).toBeDisabled();
  });

  it('enables them again with Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Disarm' })).toBeEnabled();
  });
});
