import { exportSetupData, exportSetupText, importSetupText, SAMPLE_SETUP_TEXT } from '@@/tests/support/setup-file-fixture';
import { createTestDependencies } from '@@/tests/support/test-dependencies';
import { panels, profiles } from '@/lib/database/schema';
import { describeError } from '@/lib/i18n/describe-error';
import { DEFAULT_PROFILE } from '@/lib/protocol/built-in-profiles';
import { ingestMessage } from '@/lib/services/message/message.service';
import { getPanel, listPanels } from '@/lib/services/panel/panel-query.service';
import { savePassword } from '@/lib/services/security/password.service';
import { setControlOnly } from '@/lib/services/settings/security-settings.service';
import { exportSetup, exportSetupForMember } from './setup-export.service';

const SAMPLE_SETUP = JSON.parse(SAMPLE_SETUP_TEXT);

let dependencies;
let lakeHouseId;
let workshopId;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await importSetupText(dependencies, SAMPLE_SETUP_TEXT);
  [lakeHouseId, workshopId] = listPanels(dependencies.database).map(panel => panel.id);
});

describe('exportSetup', () => {
  it('shares a JSON file that is named for the date', async () => {
    await exportSetup(dependencies);

    expect(dependencies.fileTransfer.sharedFiles).toMatchObject([{ name: 'nightlatch-setup-2027-01-04.json', mimeType: 'application/json' }]);
  });

  it('writes no id, state, sync status or event', async () => {
    await ingestMessage(dependencies, { panelId: lakeHouseId, text: 'System armed', source: 'paste' });

    expect(await exportSetupData(dependencies)).toEqual(SAMPLE_SETUP);
  });

  it('omits a taught phrase that could contain a password', async () => {
    const taughtPhrases = ['Armed by 4821', 'Guard 12 on'].map(text => ({ text, meaning: 'away', zoneCode: null }));
    dependencies.database.update(profiles).set({ taughtPhrases }).run();

    expect((await exportSetupData(dependencies)).profiles[0].taughtPhrases).toMatchObject([{ text: 'Guard 12 on' }]);
  });

  it('masks a link token that the user pasted into a field', async () => {
    dependencies.database.update(panels).set({ address: 'nightlatch://alert?token=nlk_a1b2c3&text=' }).run();

    expect((await exportSetupData(dependencies)).panels[0].address).toBe('nightlatch://alert?token=••••&text=');
  });

  it('refuses a template whose digits later became a password', async () => {
    dependencies.database.update(profiles).set({ templates: { ...DEFAULT_PROFILE.templates, query: '{pwd}#4821#' } }).run();
    await savePassword(dependencies, { panelId: lakeHouseId, password: '4821' });

    expect(await exportSetupText(dependencies).catch(describeError)).toMatch(/^Check command profile “Workshop panel”, field “templates.query”\./);
  });

  it('shares nothing in control-only mode when the prompt is cancelled', async () => {
    await setControlOnly(dependencies, { panelId: workshopId, controlOnly: true });
    dependencies.authenticator.result = 'cancelled';

    await expect(exportSetup(dependencies)).rejects.toThrow('cancelled');

    expect(dependencies.fileTransfer.sharedFiles).toEqual([]);
  });
});

describe('exportSetupForMember', () => {
  async function exportMemberData(panelId: string) {
    await exportSetupForMember(dependencies, { panelId, userSlot: 4 });
    return JSON.parse(dependencies.fileTransfer.sharedFiles[0].text);
  }

  it('writes one control-only panel with the slot of the member', async () => {
    expect((await exportMemberData(lakeHouseId)).panels).toEqual([{ ...SAMPLE_SETUP.panels[0], controlOnly: true, userSlot: 4 }]);
  });

  it('includes the custom profile of that panel', async () => {
    expect((await exportMemberData(workshopId)).profiles).toEqual(SAMPLE_SETUP.profiles);
  });

  it('omits the profiles of other panels', async () => {
    expect((await exportMemberData(lakeHouseId)).profiles).toEqual([]);
  });

  it('does not change the panel of the owner', async () => {
    await exportMemberData(lakeHouseId);

    expect(getPanel(dependencies.database, lakeHouseId)).toMatchObject({ controlOnly: false, userSlot: 1 });
  });

  it('shares nothing in control-only mode when the prompt is cancelled', async () => {
    await setControlOnly(dependencies, { panelId: lakeHouseId, controlOnly: true });
    dependencies.authenticator.result = 'cancelled';

    await expect(exportMemberData(lakeHouseId)).rejects.toThrow('cancelled');

    expect(dependencies.fileTransfer.sharedFiles).toEqual([]);
  });
});
