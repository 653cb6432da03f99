import { createSyncFixture } from '@@/tests/support/sync-fixture';
import { failWrites } from '@@/tests/support/test-dependencies';
import { CancellationError, ComposerError, MissingPasswordError } from '@/lib/errors';
import { cancelDraft } from '@/lib/services/command/command-state.service';
import { getPanelPasswordKey } from '@/lib/services/security/secret.service';
import { updatePreferences } from '@/lib/services/settings/preference.service';

let fixture;

beforeEach(async () => {
  fixture = await createSyncFixture();
});

describe('a sync with the simulator', () => {
  it('stores a zone', async () => {
    fixture.saveZone({ code: 'H2', name: 'Küche', attribute: '24h', bypass: true, siren: false });
    await fixture.syncChanges();

    expect(fixture.simulator.state.setup.zones).toEqual({ H2: { name: 'Küche', attribute: '24h', bypass: '1', delayAlarm: '0', siren: '0' } });
  });

  it('stores a card', async () => {
    fixture.saveCard({ slot: 3, label: 'Cleaner', zoneIndex: 4, notify: false });
    await fixture.syncChanges();

    expect(fixture.simulator.state.setup.cards).toEqual({ 3: { label: 'Cleaner', zone: '4', notify: '0' } });
  });

  it('stores schedules', async () => {
    await fixture.saveSchedule({ days: 31, armTime: '08:30', disarmTime: '17:30', mode: 'away' });
    await fixture.saveSchedule({ days: 127, armTime: '22:30', disarmTime: '06:00', mode: 'home' });
    await fixture.syncChanges();

    expect(fixture.simulator.state.setup.timers).toEqual({
      1: { days: '31', armTime: '08:30', disarmTime: '17:30', mode: 'away' },
      2: { days: '127', armTime: '22:30', disarmTime: '06:00', mode: 'home' },
    });
  });

  it('stores alert numbers', async () => {
    fixture.addNumber('+44 7700 900001', ['sms', 'call']);
    fixture.addNumber('112', ['speed']);
    await fixture.syncChanges();

    expect(fixture.simulator.state.setup.numbers).toEqual({ sms1: '+447700900001', call1: '+447700900001', speed1: '112' });
  });

  it('stores the Contact ID settings', async () => {
    fixture.saveContactId({ centreNumber: '020 7946 0000', account: '0b1f', cycleHours: 168 });
    await fixture.syncChanges();

    expect(fixture.simulator.state.setup.contactId).toEqual({ enabled: '1', number: '02079460000', account: '0B1F', cycleHours: '168' });
  });

  it('sends 13 numbers in 3 messages', async () => {
    fixture.fillNumberLists();
    await fixture.syncChanges();

    expect(fixture.readSentTexts().map(text => text.split('\n').length)).toEqual([5, 5, 3]);
  });

  it('confirms the records of every type', async () => {
    fixture.saveZone();
    fixture.saveCard();
    await fixture.saveSchedule({ days: 1 });
    await fixture.saveSchedule({ days: 2 });
    fixture.fillNumberLists();
    fixture.saveContactId();
    await fixture.syncChanges();

    expect(fixture.readStatuses()).toEqual(Array.from({ length: 18 }).fill('confirmed'));
  });
});

describe('planning', () => {
  it('sends only what changed', async () => {
    fixture.saveZone();
    fixture.addNumber('111');
    await fixture.syncChanges();

    fixture.addNumber('222');
    await fixture.syncChanges();

    expect(fixture.readSentTexts().slice(2)).toEqual(['1234#TEL#sms#2#222#']);
  });

  it('keeps the message in the plan after "Not sent"', async () => {
    fixture.fillNumberLists();
    await fixture.sendNextMessage();
    await fixture.composeNextMessage();
    cancelDraft(fixture.dependencies);

    expect((await fixture.readPlan()).messages).toHaveLength(2);
  });

  it('renders the attribute with the code of the profile', async () => {
    fixture.setTemplates({ zoneSet: '{pwd}U{userSlot}Z{zoneNumber}#{attr}' }, { '24h': '7' });
    fixture.saveZone({ code: 'W3', attribute: '24h' });
    await fixture.sendNextMessage();

    expect(fixture.readSentTexts()).toEqual(['1234U1Z03#7']);
  });

  it.each([
    ['noTemplate', ''],
    ['separatorInName', '{pwd},{zone},{name},{bypass}'],
  ])('blocks a change with the reason %s', async (reason, zoneSet) => {
    fixture.setTemplates({ zoneSet });
    fixture.saveZone({ name: 'Hall,1' });

    expect(await fixture.readPlan()).toMatchObject({ messages: [], blockedChanges: [{ reason }] });
  });

  it('works while secure storage rejects', async () => {
    fixture.saveZone();
    fixture.dependencies.secretStore.getSecret = () => Promise.reject(new Error('keychain locked'));

    expect((await fixture.readPlan()).messages).toHaveLength(1);
  });
});

describe('sending', () => {
  it('stores the command with the password masked', async () => {
    fixture.addNumber('111', ['sms', 'call']);
    await fixture.syncChanges();

    expect(fixture.readCommands()).toMatchObject([{ text: '••••#TEL#sms#1#111#\n••••#TEL#call#1#111#' }]);
  });

  it('reports a missing password', async () => {
    fixture.saveZone();
    await fixture.dependencies.secretStore.deleteSecret(getPanelPasswordKey(fixture.panelId));

    await expect(fixture.composeNextMessage()).rejects.toThrow(MissingPasswordError);
  });

  it('leaves the record unsent when the composer fails', async () => {
    fixture.saveZone();
    fixture.dependencies.smsComposer.send = () => Promise.reject(new Error('no SMS app'));

    await expect(fixture.composeNextMessage()).rejects.toThrow(ComposerError);
    expect(fixture.readStatuses()).toEqual(['unsent']);
  });

  it('stores no draft when the record cannot be updated', async () => {
    fixture.saveZone();
    failWrites(fixture.database, 'UPDATE', 'zones');

    await expect(fixture.composeNextMessage()).rejects.toThrow('disk full');
    expect(fixture.readCommands()).toEqual([]);
  });

  it('creates no schedule command when authentication is cancelled', async () => {
    await fixture.saveSchedule();
    updatePreferences(fixture.database, { isAppLockEnabled: true });
    fixture.dependencies.authenticator.result = 'cancelled';

    await expect(fixture.composeNextMessage()).rejects.toThrow(CancellationError);
    expect(fixture.readCommands()).toEqual([]);
  });
});
