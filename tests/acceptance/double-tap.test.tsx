import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, launchApp, openTab, pressButton } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
  await fixture.sendCommand('away');
  await fixture.dependencies.clipboard.writeText('System armed');
  await launchApp(fixture.dependencies);
});

async function pressButtonTwice(name: string) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();
}

describe('a double tap', () => {
  it('on Disarm opens one composer', async () => {
    await pressButtonTwice('Disarm');

    expect(fixture.dependencies.smsComposer.messages.map(message => message.text)).toEqual(['12341', '12340']);
  });

  it('on Paste reply does not offer to add the reply again', async () => {
    await pressButtonTwice('Paste reply');

    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('on Paste alert opens one sheet', async () => {
    await openTab('Events');
    await pressButtonTwice('Paste alert');
    await pressButton('Close');

    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('on Add to history stores one event', async () => {
    await openTab('Events');
    await pressButton('Paste alert');
    await pressButtonTwice('Add to history');

    expect(fixture.readEvents()).toHaveLength(1);
  });
});
