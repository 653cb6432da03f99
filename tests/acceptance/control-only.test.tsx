import { act, screen } from '@testing-library/react-native';
import { TabNavigator } from '@/app/navigation/tab-navigator';
import { setControlOnly } from '@/lib/services/settings/security-settings.service';
import { flushUpdates, launchApp, openTab, pressButton, setSwitch } from '../support/app-driver';
import { createPanelFixture } from '../support/panel-fixture';
import { addTestPanel, dumpDatabase } from '../support/test-dependencies';

let fixture;
let dependencies;

beforeEach(async () => {
  fixture = await createPanelFixture();
  ({ dependencies } = fixture);
});

describe('turning control-only mode on', () => {
  beforeEach(async () => {
    await launchApp(dependencies);
    await openTab('Settings');
    await setSwitch('Control-only mode', true);
  });

  it('first says that it is not access control', () => {
    expect(screen.getByText(/It prevents accidents and is not access control/)).toBeOnTheScreen();
  });

  it('takes effect with Turn on', async () => {
    await pressButton('Turn on');

    expect(fixture.readPanel().controlOnly).toBe(true);
  });

  it('has no effect with Cancel', async () => {
    await pressButton('Cancel');

    expect(fixture.readPanel().controlOnly).toBe(false);
  });
});

describe('with control-only mode on', () => {
  beforeEach(async () => {
    await fixture.pasteText('Impianto inserito');
    await setControlOnly(dependencies, { panelId: fixture.panelId, controlOnly: true });
    await launchApp(dependencies);
  });

  describe('check 8: a tapped zone', () => {
    beforeEach(async () => {
      await openTab('Zones');
      await pressButton(/^W1\b/);
    });

    it('has read-only details', () => {
      expect(screen.getByText('Read-only in control-only mode.')).toBeOnTheScreen();
      expect(screen.queryByLabelText('Zone name')).toBeNull();
    });

    it('has no Send to panel', () => {
      expect(screen.queryByRole('button', { name: 'Send to panel' })).toBeNull();
    });
  });

  it.each(['Away Arm', 'Disarm', 'Query Status'])('still sends %s without a prompt', async (buttonName) => {
    dependencies.authenticator.result = 'cancelled';
    await pressButton(buttonName);

    expect(dependencies.smsComposer.messages).toHaveLength(1);
  });

  it.each([
    ['Settings', 'RFID Cards'],
    ['Settings', 'Schedules'],
    ['Settings', 'Alert Numbers'],
    ['Settings', 'Contact ID'],
    ['Settings', 'Send changes'],
    ['Settings', 'Command profiles'],
    ['Settings', 'Automatic replies'],
    ['Camera', 'Add manually'],
  ])('the %s tab has no %s', async (tabName, name) => {
    await openTab(tabName);

    expect(screen.queryByRole('button', { name })).toBeNull();
  });

  it('an event has no "This text means…"', async () => {
    await openTab('Events');
    await pressButton(/Impianto inserito/);

    expect(screen.queryByRole('button', { name: 'This text means…' })).toBeNull();
  });

  it('navigation can reach no setup route', () => {
    const { routeNames } = screen.UNSAFE_getByType(TabNavigator).props.navigation.getState();

    expect(new Set(routeNames)).toEqual(new Set([
      'About',
      'AddPanel',
      'AlarmResponse',
      'CameraLogin',
      'CameraView',
      'EditPanel',
      'EmergencyDetails',
      'ExportSetup',
      'Help',
      'ImportSetup',
      'License',
      'ShareWithMember',
      'SimStatus',
      'Tabs',
    ]));
  });

  it('a link to a setup route opens nothing', async () => {
    act(() => dependencies.linkReceiver.openUrl('nightlatch://Schedules'));
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Away Arm' })).toBeOnTheScreen();
  });

  it('the parameters of an alert link change nothing', async () => {
    const expectedRows = dumpDatabase(fixture.database);
    act(() => dependencies.linkReceiver.openUrl('nightlatch://alert?controlOnly=false&text=OK'));
    await flushUpdates();

    expect(dumpDatabase(fixture.database)).toEqual(expectedRows);
  });

  it('another panel keeps its setup', async () => {
    await addTestPanel(dependencies, { name: 'Workshop', simNumber: '+447700900456' });
    await launchApp(dependencies);
    await openTab('Settings');

    expect(screen.getByRole('button', { name: 'Schedules' })).toBeOnTheScreen();
  });
});
