import { screen } from '@testing-library/react-native';
import { launchApp, pressButton } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';

async function armWithCopiedText(text: string) {
  const fixture = await createPanelFixture();
  await launchApp(fixture.dependencies);
  await pressButton('Away Arm');
  await fixture.dependencies.clipboard.writeText(text);
  await pressButton('Sent, paste reply');
  return fixture;
}

it('confirms an arm command in two taps', async () => {
  await armWithCopiedText('System armed');

  expect(screen.getByText('Confirmed by the panel · 08:14')).toBeOnTheScreen();
});

describe('when the copied text is not the reply', () => {
  it('leaves the command sent', async () => {
    const fixture = await armWithCopiedText('Milk, eggs, bread');

    expect(fixture.readCommands()).toMatchObject([{ state: 'sent' }]);
  });

  it('opens the paste sheet with that text', async () => {
    await armWithCopiedText('Milk, eggs, bread');

    expect(screen.getByDisplayValue('Milk, eggs, bread')).toBeOnTheScreen();
  });
});
