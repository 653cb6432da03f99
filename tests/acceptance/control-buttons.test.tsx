import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, pressElement } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
  await launchApp(fixture.dependencies);
});

async function pressOneKey(modeName: string) {
  await pressButton(/The One-Key button sends/);
  await pressElement('radio', modeName);
  await pressButton('One-Key');
}

it('shows a confirmed relay state with its time', async () => {
  await pressButton('Relay 2 on');
  await fixture.dependencies.clipboard.writeText('Relay 2 on');
  await pressButton('Sent, paste reply');

  expect(screen.getByText('On · 08:14')).toBeOnTheScreen();
});

describe('the Call Panel button', () => {
  beforeEach(() => pressButton('Call Panel'));

  it('dials the panel', () => {
    expect(fixture.dependencies.dialer.dialedNumbers).toEqual(['+447700900123']);
  });

  it('records a call event', () => {
    expect(fixture.readEvents()).toMatchObject([{ type: 'call' }]);
  });
});

describe('the One-Key button', () => {
  it('sends the chosen mode', async () => {
    await pressOneKey('Home arm');

    expect(fixture.dependencies.smsComposer.messages).toMatchObject([{ text: '1234#KEY#home#' }]);
  });

  it('warns about the siren before an outdoor alarm', async () => {
    await pressOneKey('Outdoor alarm');

    expect(screen.getByRole('heading', { name: 'The siren may sound' })).toBeOnTheScreen();
  });

  it('sends nothing when that warning is cancelled', async () => {
    await pressOneKey('Outdoor alarm');
    await pressButton('Cancel');

    expect(fixture.dependencies.smsComposer.messages).toEqual([]);
  });
});

describe('a profile without a Home Arm template', () => {
  beforeEach(async () => launchApp((await createPanelFixture({ profileId: 'king-pigeon-k2' })).dependencies));

  it('disables the button', () => {
    expect(screen.getByRole('button', { name: 'Home Arm' })).toBeDisabled();
  });

  it('shows the reason', () => {
    expect(screen.getByText('A dimmed button has no text in this panel’s command profile.')).toBeOnTheScreen();
  });
});

describe('the notice about an unchecked profile', () => {
  it('leads to the command profiles', async () => {
    await pressButton('Show the commands');

    expect(screen.getByRole('heading', { name: 'Command profiles' })).toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    await pressButton('Dismiss this notice');

    expect(screen.queryByText('Check the commands first')).toBeNull();
  });
});
