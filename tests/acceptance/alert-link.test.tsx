import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { copyAlertLink, generateLinkToken } from '@/lib/services/message/alert-link.service';
import { flushUpdates, launchApp, openTab, pressButton, setSwitch } from '../support/app-driver';
import { launchLockedApp } from '../support/app-lock-driver';
import { createPanelFixture } from '../support/panel-fixture';
import { dumpDatabase, failWrites } from '../support/test-dependencies';

let fixture;
let dependencies;
let link;

beforeEach(async () => {
  fixture = await createPanelFixture();
  dependencies = fixture.dependencies;
});

async function openUrls(...urls: string[]) {
  act(() => urls.forEach(url => dependencies.linkReceiver.openUrl(url)));
  await flushUpdates();
}

describe('the Automatic replies screen', () => {
  beforeEach(async () => {
    await launchApp(dependencies);
    await openTab('Settings');
    await pressButton(/^Automatic replies/);
  });

  async function enableAndCopyLink() {
    await setSwitch('Accept texts by link', true);
    await pressButton('Copy link');
    link = await dependencies.clipboard.readText();
  }

  it('offers no link until the owner turns it on', () => {
    expect(screen.getByRole('switch', { name: 'Accept texts by link' })).not.toBeChecked();
    expect(screen.queryByRole('button', { name: 'Copy link' })).toBeNull();
  });

  it('starts with the steps for this phone', () => {
    expect(screen.getByText(Platform.OS === 'ios' ? /^In the Shortcuts app/ : /^In an automation app/)).toBeOnTheScreen();
  });

  it('copies a link that records a text', async () => {
    await enableAndCopyLink();
    await openUrls(`${link}System%20armed`);

    expect(fixture.readEvents()).toMatchObject([{ type: 'arm', source: 'link' }]);
  });

  it('stops accepting a link that was replaced', async () => {
    await enableAndCopyLink();
    await pressButton('Make a new link');
    await pressButton('Replace link');
    await openUrls(`${link}System%20armed`);

    expect(fixture.readEvents()).toEqual([]);
  });

  it('stops accepting a link that was turned off', async () => {
    await enableAndCopyLink();
    await setSwitch('Accept texts by link', false);
    await pressButton('Turn off');
    await openUrls(`${link}System%20armed`);

    expect(fixture.readEvents()).toEqual([]);
  });

  it('stays off, with a notice, when secure storage rejects', async () => {
    dependencies.secretStore.setSecret = () => Promise.reject(new Error('Keychain is unavailable'));
    await setSwitch('Accept texts by link', true);

    expect(screen.getByText(/nothing was saved/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Accept texts by link' })).not.toBeChecked();
  });

  it('offers Retry when secure storage cannot be read', async () => {
    const getSecret = jest.spyOn(dependencies.secretStore, 'getSecret').mockRejectedValue(new Error('Keychain is unavailable'));
    await setSwitch('Accept texts by link', true);
    getSecret.mockRestore();
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
  });
});

describe('opening a link', () => {
  beforeEach(async () => {
    await generateLinkToken(dependencies, fixture.panelId);
    await copyAlertLink(dependencies, fixture.panelId);
    link = await dependencies.clipboard.readText();
  });

  describe('with the reply to an unanswered draft', () => {
    beforeEach(async () => {
      await launchApp(dependencies);
      await pressButton('Away Arm');
      await openUrls(`${link}System%20armed`);
    });

    it('confirms Away Arm after that one tap', () => {
      expect(screen.getByText('Confirmed by the panel · 08:14')).toBeOnTheScreen();
    });

    it('closes the Sent question', () => {
      expect(screen.queryByRole('heading', { name: 'Did you send the text?' })).toBeNull();
    });
  });

  it('records a text with %, &, + and line breaks intact', async () => {
    await launchApp(dependencies);
    await openUrls(link + encodeURIComponent('Battery 15% & rising\nCall +447700900555'));

    expect(fixture.readEvents()).toMatchObject([{ rawText: 'Battery 15% & rising\nCall +447700900555' }]);
  });

  it.each(['&', '#'])('does not arm when an unencoded %s precedes "failed"', async (character) => {
    await launchApp(dependencies);
    await openUrls(`${link}armed%20${character}%20failed`);

    expect(fixture.readEvents()).toMatchObject([{ rawText: `armed ${character} failed`, armState: null }]);
  });

  it('opens the alarm screen for an alarm that starts the app', async () => {
    await openUrls(`${link}Alarm%20W3`);
    await launchApp(dependencies);

    expect(screen.getByRole('heading', { name: 'Alarm response' })).toBeOnTheScreen();
  });

  it('records links in their order of arrival when the first is slower', async () => {
    await launchApp(dependencies);
    const { secretStore } = dependencies;
    jest.spyOn(secretStore, 'getSecret').mockImplementationOnce(key => new Promise(resolve => setTimeout(resolve, 2, secretStore.secrets.get(key))));
    await openUrls(`${link}System%20armed`, `${link}System%20disarmed`);

    expect(fixture.readEvents().map(event => event.type)).toEqual(['arm', 'disarm']);
  });

  it('records a text without showing it while the app is locked', async () => {
    await openUrls(`${link}System%20armed`);
    await launchLockedApp(dependencies);

    expect(fixture.readEvents()).toHaveLength(1);
    expect(screen.queryByText(/Armed away/)).toBeNull();
  });

  it.each([
    ['missing', 'nightlatch://alert?text=System%20armed'],
    ['empty', 'nightlatch://alert?token=&text=System%20armed'],
    ['wrong', 'nightlatch://alert?token=nlk_00&text=System%20armed'],
  ])('only opens the paste sheet when the token is %s', async (_, url) => {
    await fixture.sendCommand('away');
    await launchApp(dependencies);
    const expectedTables = dumpDatabase(fixture.database);
    await openUrls(url);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('System armed');
    expect(dumpDatabase(fixture.database)).toEqual(expectedTables);
  });

  it('sends no command when the text is a command', async () => {
    await launchApp(dependencies);
    await openUrls(`${link}12341`);

    expect(dependencies.smsComposer.messages).toEqual([]);
    expect(screen.getByRole('alert')).toHaveTextContent(/This is your own command/);
  });

  it('keeps the text in the paste sheet when the write fails', async () => {
    await launchApp(dependencies);
    failWrites(fixture.database, 'INSERT', 'events');
    await openUrls(`${link}System%20armed`);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('System armed');
  });

  it('opens the paste sheet for a text with malformed percent-encoding', async () => {
    await launchApp(dependencies);
    await openUrls('nightlatch://alert?token=%E0%A4%A&text=Battery%2015%');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Battery 15%');
  });

  it('ignores the URL that announces a share', async () => {
    await launchApp(dependencies);
    await openUrls('nightlatch://expo-sharing');

    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});
