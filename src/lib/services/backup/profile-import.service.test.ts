import { editSampleSetup, importSetupText, SAMPLE_SETUP_TEXT } from '@@/tests/support/setup-file-fixture';
import { addTestPanel, createTestDependencies } from '@@/tests/support/test-dependencies';
import { profiles } from '@/lib/database/schema';
import { listPanels } from '@/lib/services/panel/panel-query.service';
import { getProfile } from '@/lib/services/profile/profile-query.service';

const EDITED_PROFILE_TEXT = editSampleSetup(setup => setup.profiles[0].templates.away = '{pwd}#SET#');

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  await importSetupText(dependencies, SAMPLE_SETUP_TEXT);
});

function listCustomProfileNames() {
  return dependencies.database.select().from(profiles).all().map(profile => profile.name);
}

function getPanelProfile(panelName: string) {
  const { database } = dependencies;
  return getProfile(database, listPanels(database).find(panel => panel.name === panelName).profileId);
}

it('reuses an identical profile', async () => {
  await importSetupText(dependencies, SAMPLE_SETUP_TEXT);

  expect(listCustomProfileNames()).toEqual(['Workshop panel']);
});

it('gives a replaced panel a numbered copy of a profile that differs', async () => {
  await importSetupText(dependencies, EDITED_PROFILE_TEXT);

  expect(getPanelProfile('Workshop')).toMatchObject({ name: 'Workshop panel (2)', templates: { away: '{pwd}#SET#' } });
});

it('reuses the numbered copy on a second import', async () => {
  await importSetupText(dependencies, EDITED_PROFILE_TEXT);
  await importSetupText(dependencies, EDITED_PROFILE_TEXT);

  expect(listCustomProfileNames()).toEqual(['Workshop panel', 'Workshop panel (2)']);
});

it('keeps the name of a copy within 60 characters', async () => {
  const name = 'x'.repeat(60);
  await importSetupText(dependencies, editSampleSetup(setup => Object.assign(setup.profiles[0], { name })));

  await importSetupText(dependencies, editSampleSetup(setup => Object.assign(setup.profiles[0], { name, taughtPhrases: [] })));

  expect(getPanelProfile('Workshop').name).toBe(`${'x'.repeat(56)} (2)`);
});

it('does not change the profile of a panel that is not in the file', async () => {
  await addTestPanel(dependencies, { name: 'Barn', simNumber: '+447700900999', profileId: getPanelProfile('Workshop').id });

  await importSetupText(dependencies, EDITED_PROFILE_TEXT);

  expect(getPanelProfile('Barn').templates.away).toBe('{pwd}#ARM#');
});

it('skips a profile that only a skipped panel uses', async () => {
  await importSetupText(dependencies, EDITED_PROFILE_TEXT, ['+447700900123']);

  expect(listCustomProfileNames()).toEqual(['Workshop panel']);
});

it('imports a profile that no panel uses', async () => {
  await importSetupText(dependencies, editSampleSetup(setup => setup.profiles.push({ ...setup.profiles[0], id: 'custom-2', name: 'Spare' })));

  expect(listCustomProfileNames()).toEqual(['Workshop panel', 'Spare']);
});
