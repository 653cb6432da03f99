import { HOUR_MS, MINUTE_MS, shiftClock, START_TIME } from '@@/tests/support/clock';
import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { dumpDatabase, failWrites } from '@@/tests/support/test-dependencies';
import { CancellationError } from '@/lib/errors';
import { savePassword } from '@/lib/services/security/password.service';
import { setAppLockEnabled } from '@/lib/services/settings/security-settings.service';
import { getProfile } from './profile-query.service';
import { removePhrase, teachPhrase } from './taught-phrase.service';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
});

function teachEvent({ event }, meaning) {
  return teachPhrase(fixture.dependencies, { eventId: event.id, meaning, zoneCode: null });
}

async function teachText(text, meaning) {
  return teachEvent(await fixture.pasteText(text), meaning);
}

function readPhrases() {
  return getProfile(fixture.database, fixture.readPanel().profileId).taughtPhrases;
}

describe('the phrase', () => {
  it('is stored with its password masked', async () => {
    await teachText('Inserito 1234', 'away');

    expect(readPhrases()).toEqual([{ text: 'Inserito ••••', meaning: 'away', zoneCode: null }]);
  });

  it('is masked when its digits later become the password', async () => {
    await teachText('Nuovo codice 9876', 'acknowledgement');
    await savePassword(fixture.dependencies, { panelId: fixture.panelId, password: '9876' });

    expect(readPhrases()).toMatchObject([{ text: 'Nuovo codice ••••' }]);
  });

  it('gives no arm state to other digits while a password is missing', async () => {
    fixture.dependencies.secretStore.secrets.clear();
    await teachText('Code 3401', 'away');
    const { event } = await fixture.pasteText('Code 1401');

    expect(event.armState).toBeNull();
  });

  it('replaces an earlier meaning of the same text', async () => {
    await teachText('Inserito', 'away');
    await teachText('INSERITO', 'home');

    expect(readPhrases()).toMatchObject([{ meaning: 'home' }]);
  });

  it('cannot give an arm state to a bare acknowledgement', async () => {
    await expect(teachText('Command OK!', 'away')).rejects.toMatchObject({ messageKey: 'profiles.errors.bareAcknowledgement' });
  });

  it('is not stored when the app lock prompt is cancelled', async () => {
    await setAppLockEnabled(fixture.dependencies, true);
    fixture.dependencies.authenticator.result = 'cancelled';

    await expect(teachText('Inserito', 'away')).rejects.toThrow(CancellationError);

    expect(readPhrases()).toEqual([]);
  });
});

describe('the event', () => {
  it('keeps its time', async () => {
    await teachEvent(await fixture.pasteText('Inserito', START_TIME - HOUR_MS), 'away');

    expect(fixture.readEvents()).toMatchObject([{ type: 'arm', at: START_TIME - HOUR_MS }]);
  });

  it('does not outrank newer evidence', async () => {
    const ingestion = await fixture.pasteText('Inserito', START_TIME - HOUR_MS);
    await fixture.pasteText('System disarmed');
    await teachEvent(ingestion, 'away');

    expect(fixture.readPanel().armState).toBe('disarmed');
  });

  it('withdraws a misread arm state', async () => {
    await teachText('Armed', 'other');

    expect(fixture.readPanel().armState).toBe('unknown');
  });

  it('withdraws an arm state that rests on a newer copy of the text', async () => {
    const ingestion = await fixture.pasteText('Armed', START_TIME - HOUR_MS);
    await fixture.pasteText('Armed');
    await teachEvent(ingestion, 'other');

    expect(fixture.readPanel().armState).toBe('unknown');
  });

  it.each([
    [MINUTE_MS, 'other', 'sent'],
    [MINUTE_MS, 'rejection', 'failed'],
    [HOUR_MS, 'other', 'failed'],
    [HOUR_MS, 'away', 'confirmed'],
  ])('taught after %i ms as %s leaves the command that it confirmed %s', async (delay, meaning, state) => {
    await fixture.sendCommand('away');
    const ingestion = await fixture.pasteText('Armed');
    shiftClock(delay);
    await teachEvent(ingestion, meaning);

    expect(fixture.readCommands()).toMatchObject([{ state }]);
  });

  it('stays home when it confirmed Home Arm and a newer command is pending', async () => {
    await fixture.sendCommand('home');
    const ingestion = await fixture.pasteText('Armed');
    shiftClock(MINUTE_MS);
    await fixture.sendCommand('disarm');
    await teachEvent(ingestion, 'armed');

    expect(fixture.readPanel().armState).toBe('home');
  });

  it('is unchanged when a write fails', async () => {
    const ingestion = await fixture.pasteText('Armed');
    const expectedRows = dumpDatabase(fixture.database);
    failWrites(fixture.database, 'INSERT', 'events');

    await expect(teachEvent(ingestion, 'other')).rejects.toThrow('disk full');

    expect(dumpDatabase(fixture.database)).toEqual(expectedRows);
  });
});

it('withdraws the arm state that rests on a removed phrase', async () => {
  await teachText('Inserito', 'away');

  await removePhrase(fixture.dependencies, { panelId: fixture.panelId, profileId: fixture.readPanel().profileId, phrase: readPhrases()[0] });

  expect(fixture.readPanel().armState).toBe('unknown');
});
