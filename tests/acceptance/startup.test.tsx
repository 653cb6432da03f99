import { screen } from '@testing-library/react-native';
import { launchApp, pressButton } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';

describe('a database that fails to open', () => {
  beforeEach(async () => {
    const { dependencies, database } = await createPanelFixture();
    await launchApp(dependencies, jest.fn().mockRejectedValueOnce(new Error('disk I/O error')).mockResolvedValue(database));
  });

  it('shows the error screen', () => {
    expect(screen.getByRole('heading', { name: 'Your data could not be opened' })).toBeOnTheScreen();
  });

  it('opens with its data after Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Lake house, switch panel' })).toBeOnTheScreen();
  });
});

it('shows the error screen after a render error', async () => {
  const { dependencies } = await createPanelFixture();
  dependencies.deviceLocale.uses24HourClock = () => {
    throw new Error('Locale is unavailable');
  };
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  await launchApp(dependencies);

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
