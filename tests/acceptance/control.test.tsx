import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeSmsComposer } from '../../dev/fakes/fake-sms-composer';
import { advanceTime, launchApp, pressButton, setAppState } from '../support/app-driver';
import { DAY_MS, HOUR_MS, MINUTE_MS, shiftClock } from '../support/clock';
import { createPanelFixture } from '../support/panel-fixture';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
  fixture.dependencies.smsComposer = createFakeSmsComposer(Platform.OS === 'android' ? 'unknown' : 'sent');
  await launchApp(fixture.dependencies);
});

async function sendCommand(buttonName: string) {
  await pressButton(buttonName);
  await pressButton('Sent');
}

async function pasteReply(text: string) {
  await fixture.dependencies.clipboard.writeText(text);
  await pressButton('Paste reply');
}

describe('check 2: Away Arm', () => {
  it('opens the composer with the SIM number and the template text', async () => {
    await pressButton('Away Arm');

    expect(fixture.dependencies.smsComposer.messages).toEqual([{ to: '+447700900123', text: '12341' }]);
  });

  it('stores a sent command when the user chooses Sent', async () => {
    await sendCommand('Away Arm');

    expect(fixture.readCommands()).toMatchObject([{ action: 'away', state: 'sent' }]);
  });

  it('cancels the command when the user chooses Not sent', async () => {
    await pressButton('Away Arm');
    await pressButton('Not sent');

    expect(fixture.readCommands()).toMatchObject([{ state: 'cancelled' }]);
  });

  it('asks the question at launch when the process died in the composer', async () => {
    fixture.dependencies.smsComposer.send = () => new Promise(() => {});
    await pressButton('Away Arm');

    await launchApp(fixture.dependencies);

    expect(screen.getByRole('heading', { name: 'Did you send the text?' })).toBeOnTheScreen();
  });

  it('counts down the time left for the reply', async () => {
    await sendCommand('Away Arm');
    await advanceTime(48_000);

    expect(screen.getByText('Waiting for the reply · 9:12 left')).toBeOnTheScreen();
  });
});

describe('check 3: pasting the reply', () => {
  it.each([
    ['Away Arm', 'System armed'],
    ['Away Arm', 'arm successfully'],
    ['Away Arm', 'Alarm armed.'],
    ['Disarm', 'Alarm disarmed.'],
  ])('confirms %s with "%s"', async (buttonName, reply) => {
    await sendCommand(buttonName);
    await pasteReply(reply);

    expect(fixture.readCommands()).toMatchObject([{ state: 'confirmed' }]);
  });

  it('shows Armed away with the time', async () => {
    await sendCommand('Away Arm');
    await advanceTime(9 * MINUTE_MS);
    await pasteReply('System armed');

    expect(screen.getByText('Armed away')).toBeOnTheScreen();
    expect(screen.getByText('Confirmed by the panel · 08:23')).toBeOnTheScreen();
  });

  it('shows "stay armed unsuccessful" as a refusal', async () => {
    await sendCommand('Home Arm');
    await pasteReply('stay armed unsuccessful');
    await pressButton('Add to history');
    await advanceTime(10_000);

    expect(screen.getByText('The panel refused Home Arm')).toBeOnTheScreen();
    expect(screen.getByText('State unknown')).toBeOnTheScreen();
  });

  it('reverts the state with Undo', async () => {
    await sendCommand('Away Arm');
    await pasteReply('System armed');
    await pressButton('Undo');

    expect(screen.getByText('State unknown')).toBeOnTheScreen();
  });
});

describe('check 4: no reply in 10 minutes', () => {
  it('shows the command as unconfirmed', async () => {
    await sendCommand('Away Arm');
    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByText('Away Arm unconfirmed')).toBeOnTheScreen();
  });

  it('leaves the arm state unchanged', async () => {
    await sendCommand('Away Arm');
    await advanceTime(10 * MINUTE_MS);

    expect(fixture.readPanel().armState).toBe('unknown');
  });

  it('expires the command at launch', async () => {
    await sendCommand('Away Arm');
    shiftClock(HOUR_MS);
    await launchApp(fixture.dependencies);

    expect(screen.getByText('Away Arm unconfirmed')).toBeOnTheScreen();
  });

  it('expires the command at resume', async () => {
    await sendCommand('Away Arm');
    await setAppState('background');
    shiftClock(HOUR_MS);
    await setAppState('active');

    expect(screen.getByText('Away Arm unconfirmed')).toBeOnTheScreen();
  });

  it('opens the composer again with Send again', async () => {
    await sendCommand('Away Arm');
    await advanceTime(10 * MINUTE_MS);
    await pressButton('Send again');

    expect(fixture.dependencies.smsComposer.messages.map(message => message.text)).toEqual(['12341', '12341']);
  });
});

describe('last known state', () => {
  beforeEach(async () => {
    await sendCommand('Away Arm');
    await pasteReply('System armed');
  });

  it('says when it predates the last command', async () => {
    await sendCommand('Disarm');

    expect(screen.getByText('08:14, before your last command')).toBeOnTheScreen();
  });

  it('suggests Query Status after 12 hours', async () => {
    shiftClock(12 * HOUR_MS);
    await setAppState('active');

    expect(screen.getByText('This may be out of date. Use Query Status to check.')).toBeOnTheScreen();
  });

  it('names the day once it is no longer today', async () => {
    shiftClock(DAY_MS);
    await setAppState('active');

    expect(screen.getByText('Confirmed by the panel · Yesterday, 08:14')).toBeOnTheScreen();
  });
});
