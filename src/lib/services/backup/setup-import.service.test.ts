import versionOneSetup from '@@/tests/fixtures/setup-version-1.json';
import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { editSampleSetup, exportSetupData, importSetupText, SAMPLE_SETUP_TEXT } from '@@/tests/support/setup-file-fixture';
import { createTestDependencies, dumpDatabase, failWrites } from '@@/tests/support/test-dependencies';
import { findActivePanel, listPanels } from '@/lib/services/panel/panel-query.service';
import { setAppLockEnabled, setControlOnly } from '@/lib/services/settings/security-settings.service';
import { findZone } from '@/lib/services/setup/zone-query.service';

const CONTROL_ONLY_SETUP_TEXT = editSampleSetup(setup => setup.panels[0].controlOnly = true);

describe('on a fresh install', () => {
  let dependencies;

  beforeEach(async () => {
    dependencies = await createTestDependencies();
  });

  // Never edit that fixture: it stands for the files that users have already saved.
  it('restores every field of a version 1 file', async () => {
    await importSetupText(dependencies, JSON.stringify(versionOneSetup));

    const { panels, cameras, profiles } = versionOneSetup;
    expect(await exportSetupData(dependencies)).toMatchObject({ panels, cameras, profiles });
  });

  it('imports no state', async () => {
    await importSetupText(dependencies, editSampleSetup(setup => Object.assign(setup.panels[0], { armState: 'away', armStateAt: 1, relay1: true })));

    expect(listPanels(dependencies.database)[0]).toMatchObject({ armState: 'unknown', armStateAt: null, relay1: null });
  });

  it('refuses a control-only panel on a phone without a passcode', async () => {
    dependencies.authenticator.result = 'unavailable';

    await expect(importSetupText(dependencies, CONTROL_ONLY_SETUP_TEXT)).rejects.toMatchObject({ messageKey: 'backup.errors.noPasscode' });
    expect(listPanels(dependencies.database)).toEqual([]);
  });
});

describe('with a panel that has the same SIM number', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await createPanelFixture({ name: 'Cabin' });
  });

  it('leaves a skipped panel unchanged', async () => {
    const expectedPanel = (await exportSetupData(fixture.dependencies)).panels[0];

    await importSetupText(fixture.dependencies, SAMPLE_SETUP_TEXT, []);

    expect((await exportSetupData(fixture.dependencies)).panels[0]).toEqual(expectedPanel);
  });

  it('activates the first panel that is not skipped', async () => {
    await importSetupText(fixture.dependencies, SAMPLE_SETUP_TEXT, []);

    expect(findActivePanel(fixture.database).name).toBe('Workshop');
  });

  it('replaces the panel under its id', async () => {
    await importSetupText(fixture.dependencies, SAMPLE_SETUP_TEXT);

    expect(listPanels(fixture.database)).toMatchObject([{ id: fixture.panelId, name: 'Lake house' }, { name: 'Workshop' }]);
  });

  it('keeps the password', async () => {
    await importSetupText(fixture.dependencies, SAMPLE_SETUP_TEXT);

    expect([...fixture.dependencies.secretStore.secrets.values()]).toEqual(['1234']);
  });

  it('keeps the events and commands', async () => {
    await fixture.sendCommand('away');
    await fixture.pasteText('System armed');

    await importSetupText(fixture.dependencies, SAMPLE_SETUP_TEXT);

    expect(fixture.readEvents()).toMatchObject([{ rawText: 'System armed' }]);
    expect(fixture.readCommands()).toMatchObject([{ action: 'away', state: 'confirmed' }]);
  });

  it('keeps the reported state', async () => {
    await fixture.pasteText('System armed');
    await fixture.pasteText('W2 door open');

    await importSetupText(fixture.dependencies, SAMPLE_SETUP_TEXT);

    expect(fixture.readPanel().armState).toBe('away');
    expect(findZone(fixture.database, fixture.panelId, 'W2').doorState).toBe('open');
  });

  it('removes the records that the file lacks', async () => {
    const emptyRecords = { zones: [], rfidCards: [], contactId: null };
    await importSetupText(fixture.dependencies, SAMPLE_SETUP_TEXT);

    await importSetupText(fixture.dependencies, editSampleSetup(setup => Object.assign(setup.panels[0], emptyRecords)));

    expect((await exportSetupData(fixture.dependencies)).panels[0]).toMatchObject(emptyRecords);
  });

  it.each(['profiles', 'panels', 'zones', 'rfidCards', 'schedules', 'alertNumbers', 'contactIdConfigs', 'cameras'])(
    'leaves the database unchanged when an insert into %s fails',
    async (tableName) => {
      const expectedRows = dumpDatabase(fixture.database);
      failWrites(fixture.database, 'INSERT', tableName);

      await expect(importSetupText(fixture.dependencies, SAMPLE_SETUP_TEXT)).rejects.toThrow('disk full');

      expect(dumpDatabase(fixture.database)).toEqual(expectedRows);
    },
  );

  it('turns control-only mode on', async () => {
    await importSetupText(fixture.dependencies, CONTROL_ONLY_SETUP_TEXT);

    expect(fixture.readPanel().controlOnly).toBe(true);
  });

  it('never turns control-only mode off', async () => {
    await setControlOnly(fixture.dependencies, { panelId: fixture.panelId, controlOnly: true });

    await importSetupText(fixture.dependencies, SAMPLE_SETUP_TEXT);

    expect(fixture.readPanel()).toMatchObject({ name: 'Lake house', controlOnly: true });
  });

  it.each([
    { isAppLockEnabled: false, controlOnly: false, expectedPromptCount: 0 },
    { isAppLockEnabled: true, controlOnly: false, expectedPromptCount: 1 },
    { isAppLockEnabled: false, controlOnly: true, expectedPromptCount: 1 },
    { isAppLockEnabled: true, controlOnly: true, expectedPromptCount: 1 },
  ])('prompts $expectedPromptCount times with app lock $isAppLockEnabled and control-only $controlOnly', async (testCase) => {
    const { dependencies, panelId } = fixture;
    await setAppLockEnabled(dependencies, testCase.isAppLockEnabled);
    await setControlOnly(dependencies, { panelId, controlOnly: testCase.controlOnly });
    dependencies.authenticator.promptCount = 0;

    await importSetupText(dependencies, SAMPLE_SETUP_TEXT);

    expect(dependencies.authenticator.promptCount).toBe(testCase.expectedPromptCount);
  });

  it('changes nothing when the prompt is cancelled', async () => {
    await setControlOnly(fixture.dependencies, { panelId: fixture.panelId, controlOnly: true });
    const expectedRows = dumpDatabase(fixture.database);
    fixture.dependencies.authenticator.result = 'cancelled';

    await expect(importSetupText(fixture.dependencies, SAMPLE_SETUP_TEXT)).rejects.toThrow('cancelled');

    expect(dumpDatabase(fixture.database)).toEqual(expectedRows);
  });
});
