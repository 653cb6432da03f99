import { editSampleSetup, importSetupText, SAMPLE_SETUP_TEXT } from '@@/tests/support/setup-file-fixture';
import { addTestPanel, createTestDependencies } from '@@/tests/support/test-dependencies';
import { listMissingPasswords } from './missing-password.service';

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
});

async function listMissingNames() {
  const { panels, cameras } = await listMissingPasswords(dependencies);
  return [...panels, ...cameras].map(record => record.name);
}

it('lists imported panels and cameras', async () => {
  await importSetupText(dependencies, SAMPLE_SETUP_TEXT);

  expect(await listMissingNames()).toEqual(['Lake house', 'Workshop', 'Driveway']);
});

it('omits a panel that has its password', async () => {
  await addTestPanel(dependencies);
  await importSetupText(dependencies, SAMPLE_SETUP_TEXT);

  expect(await listMissingNames()).toEqual(['Workshop', 'Driveway']);
});

it('omits a panel whose profile uses no password', async () => {
  await importSetupText(dependencies, editSampleSetup(setup => setup.panels[1].profileId = 'new-world-gsm-x31'));

  expect(await listMissingNames()).toEqual(['Lake house', 'Driveway']);
});

it('omits a camera that needs no login', async () => {
  await importSetupText(dependencies, editSampleSetup(setup => setup.panels[0].cameras[0].requiresLogin = false));

  expect(await listMissingNames()).toEqual(['Lake house', 'Workshop']);
});
