import { HOUR_MS, shiftClock, START_TIME } from '@@/tests/support/clock';
import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { createSyncFixture } from '@@/tests/support/sync-fixture';
import { addTestPanel, dumpStoredText, failWrites, TEST_PANEL_INPUT } from '@@/tests/support/test-dependencies';
import { listZones } from '@/lib/services/setup/zone-query.service';
import { listPanels } from './panel-query.service';
import { deletePanel, updatePanel } from './panel.service';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
});

function editPanel(changes) {
  return updatePanel(fixture.dependencies, { ...TEST_PANEL_INPUT, password: '', panelId: fixture.panelId, ...changes });
}

function readSecrets() {
  return [...fixture.dependencies.secretStore.secrets.values()];
}

describe('createPanel', () => {
  it('creates 30 wireless and 2 wired zones', () => {
    const zones = listZones(fixture.database, fixture.panelId);

    expect(zones).toHaveLength(32);
    expect(zones.filter(zone => zone.wired).map(zone => zone.code)).toEqual(['H1', 'H2']);
  });

  it('rejects a SIM number that another panel has, however it is formatted', async () => {
    await expect(addTestPanel(fixture.dependencies, { simNumber: '0044 (0)7700 900123' }))
      .rejects
      .toMatchObject({ messageKey: 'panels.errors.duplicateSimNumber' });
  });

  it('leaves no panel and no secret when a write fails', async () => {
    failWrites(fixture.database, 'INSERT', 'zones');

    await expect(addTestPanel(fixture.dependencies, { simNumber: '+447700900456', password: '5678' })).rejects.toThrow('disk full');

    expect(listPanels(fixture.database)).toHaveLength(1);
    expect(readSecrets()).toEqual(['1234']);
  });
});

describe('updatePanel', () => {
  it('keeps the password when the field is empty', async () => {
    await editPanel({ name: 'Boat house' });

    expect(readSecrets()).toEqual(['1234']);
  });

  it('masks a new password in earlier events', async () => {
    await fixture.pasteText('New code 5678');

    await editPanel({ password: '5678' });

    expect(dumpStoredText(fixture.database)).not.toContain('5678');
  });

  it('resets the state when the SIM number changes', async () => {
    await fixture.pasteText('System armed\nRelay 2 on');

    await editPanel({ simNumber: '+447700900999' });

    expect(fixture.readPanel()).toMatchObject({ armState: 'unknown', relay2: null });
  });

  it.each([
    [{ simNumber: '+447700900999' }, 'unsent'],
    [{ profileId: 'king-pigeon-k2' }, 'unsent'],
    [{ name: 'Boat house' }, 'confirmed'],
  ])('after the change %j, a synced zone is %s', async (changes, expectedStatus) => {
    fixture = await createSyncFixture();
    fixture.saveZone();
    await fixture.syncChanges();

    await editPanel(changes);

    expect(fixture.readStatuses()).toEqual([expectedStatus]);
  });

  it.each([
    ['Set OK', 'unknown'],
    ['System armed', 'away'],
  ])('after a profile change, the state that rests on "%s" is %s', async (text, expectedArmState) => {
    await editPanel({ profileId: 'risco-lightsys' });
    await fixture.pasteText(text);
    await editPanel({ profileId: 'default' });

    expect(fixture.readPanel().armState).toBe(expectedArmState);
  });

  it('ignores the state in a text from before the SIM change', async () => {
    shiftClock(HOUR_MS);
    await editPanel({ simNumber: '+447700900999' });

    await fixture.pasteText('System armed', START_TIME);

    expect(fixture.readPanel().armState).toBe('unknown');
  });
});

describe('deletePanel', () => {
  it('deletes the password', async () => {
    await deletePanel(fixture.dependencies, fixture.panelId);

    expect(readSecrets()).toEqual([]);
  });

  it('restores the password when the deletion fails', async () => {
    failWrites(fixture.database, 'DELETE', 'panels');

    await expect(deletePanel(fixture.dependencies, fixture.panelId)).rejects.toThrow('disk full');

    expect(readSecrets()).toEqual(['1234']);
  });
});
