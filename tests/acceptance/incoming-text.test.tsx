import { act, screen } from '@testing-library/react-native';
import { advanceTime, fillField, flushUpdates, launchApp, pasteAlert, pressButton, pressElement } from '../support/app-driver';
import { MINUTE_MS, START_TIME } from '../support/clock';
import { createPanelFixture } from '../support/panel-fixture';
import { addTestPanel, createTestDependencies } from '../support/test-dependencies';

let fixture;
let dependencies;

beforeEach(async () => {
  fixture = await createPanelFixture();
  dependencies = fixture.dependencies;
});

async function deliverText(source: 'share' | 'push', text: string) {
  act(() => source === 'share' ? dependencies.shareReceiver.shareText(text) : dependencies.pushGateway.pushText(text));
  await flushUpdates();
}

describe.each(['share', 'push'])('a text that arrives by %s', (source) => {
  it('opens the paste sheet and records nothing yet', async () => {
    await launchApp(dependencies);
    await deliverText(source, 'System armed');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('System armed');
    expect(fixture.readEvents()).toEqual([]);
  });

  it('opens the paste sheet on a cold start', async () => {
    await deliverText(source, 'System armed');
    await launchApp(dependencies);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('System armed');
  });

  it('is stored with its source', async () => {
    await launchApp(dependencies);
    await deliverText(source, 'System armed');
    await pressButton('Add to history');

    expect(fixture.readEvents()).toMatchObject([{ source }]);
  });

  it('is stored without the password', async () => {
    await launchApp(dependencies);
    await deliverText(source, '1234 System armed');
    await pressButton('Add to history');

    expect(fixture.readEvents()).toMatchObject([{ rawText: '•••• System armed' }]);
  });
});

describe('with several panels', () => {
  beforeEach(async () => {
    await addTestPanel(dependencies, { name: 'Shop', simNumber: '+447700900999' });
    await launchApp(dependencies);
    await deliverText('share', 'System armed');
  });

  it('adds nothing until the user picks a panel', () => {
    expect(screen.getByRole('button', { name: 'Add to history' })).toBeDisabled();
  });

  it('stores the text for the picked panel', async () => {
    await pressButton('Panel, Choose the panel that sent it');
    await pressElement('radio', 'Lake house');
    await pressButton('Add to history');

    expect(fixture.readEvents()).toMatchObject([{ panelId: fixture.panelId }]);
  });
});

describe('the queue', () => {
  it('shows the next text without the edits of the previous one', async () => {
    await launchApp(dependencies);
    await deliverText('push', 'AC power fail');
    await deliverText('push', 'AC power recover');
    await fillField('Message', 'Low voltage');
    await pressButton('Add to history');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('AC power recover');
  });

  it('dates a text from its arrival, not from its review', async () => {
    await deliverText('push', 'System armed');
    await launchApp(dependencies);
    await advanceTime(5 * MINUTE_MS);
    await pressButton('Add to history');

    expect(fixture.readEvents()[0].at).toBeLessThan(START_TIME + MINUTE_MS);
  });

  it('confirms a command with a reply that arrived before the answer "Sent"', async () => {
    await launchApp(dependencies);
    await pressButton('Home Arm');
    await deliverText('share', 'System armed');
    await pressButton('Sent');
    await pressButton('Add to history');

    expect(fixture.readCommands()).toMatchObject([{ action: 'home', state: 'confirmed' }]);
  });

  it('holds a text until a panel exists', async () => {
    dependencies = await createTestDependencies();
    await launchApp(dependencies);
    await deliverText('share', 'System armed');
    await fillField('Panel name', 'Lake house');
    await fillField('Panel SIM number', '+447700900123');
    await fillField('Panel password', '1234');
    await pressButton('Save panel');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('System armed');
  });
});

describe('push registration', () => {
  it.each([
    ['never settles', () => new Promise(() => {})],
    ['is refused', () => Promise.reject(new Error('Permission denied'))],
  ])('does not block pasting when it %s', async (_, register) => {
    dependencies.pushGateway.register = register;
    await launchApp(dependencies);
    await pasteAlert(dependencies, 'AC power fail');

    expect(fixture.readEvents()).toMatchObject([{ type: 'powerFail' }]);
  });
});
