import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { addTestPanel, failWrites } from '@@/tests/support/test-dependencies';
import { profiles, zones } from '@/lib/database/schema';
import { CancellationError } from '@/lib/errors';
import { DEFAULT_PROFILE } from '@/lib/protocol/built-in-profiles';
import { getPanel } from '@/lib/services/panel/panel-query.service';
import { setAppLockEnabled, setControlOnly } from '@/lib/services/settings/security-settings.service';
import { findZone } from '@/lib/services/setup/zone-query.service';
import { deleteProfile, duplicateProfile, saveProfile } from './profile.service';

let fixture;

beforeEach(async () => {
  fixture = await createPanelFixture();
});

function createRequest(profileId = fixture.readPanel().profileId) {
  return { panelId: fixture.panelId, profileId };
}

function saveTemplates(templates, overrides = {}) {
  const details = { name: 'Cellar panel', templates: { ...DEFAULT_PROFILE.templates, ...templates }, attributeCodes: {} };
  return saveProfile(fixture.dependencies, { ...createRequest(), ...details, ...overrides });
}

function addSecondPanel(profileId = 'default') {
  return addTestPanel(fixture.dependencies, { name: 'Office', simNumber: '+447700900124', profileId });
}

function readProfileNames() {
  return fixture.database.select().from(profiles).all().map(profile => profile.name);
}

describe('saveProfile', () => {
  it('moves the panel to a copy of its built-in profile', async () => {
    const copy = await saveTemplates({ away: '{pwd}ON' });

    expect(copy).toMatchObject({ id: fixture.readPanel().profileId, name: 'Cellar panel', baseProfileId: 'default' });
  });

  it('leaves another panel on the built-in profile', async () => {
    const { id } = await addSecondPanel();
    await saveTemplates({});

    expect(getPanel(fixture.database, id).profileId).toBe('default');
  });

  it('does not move the panel to a copy of a profile that it did not use', async () => {
    await saveTemplates({}, { profileId: 'risco-lightsys' });

    expect(fixture.readPanel().profileId).toBe('default');
  });

  it('updates a custom profile in place', async () => {
    await saveTemplates({});
    await saveTemplates({}, { name: 'Renamed' });

    expect(readProfileNames()).toEqual(['Renamed']);
  });

  it('rejects a stored password next to {pwd}', async () => {
    await expect(saveTemplates({ away: '{pwd}#1234' })).rejects.toMatchObject({ messageKey: 'profiles.errors.profileHasPassword' });
  });

  it('stores no copy when the panel cannot be moved', async () => {
    failWrites(fixture.database, 'UPDATE', 'panels');

    await expect(saveTemplates({})).rejects.toThrow('disk full');

    expect(readProfileNames()).toEqual([]);
  });

  it.each([
    [{ zoneSet: '{pwd}Z{zone}' }, {}, 'unsent'],
    [{}, { normal: '1' }, 'unsent'],
    [{ away: '{pwd}ON' }, { delay: '3' }, 'confirmed'],
  ])('with templates %j and codes %j makes a confirmed zone %s', async (templates, attributeCodes, expectedStatus) => {
    fixture.database.update(zones).set({ name: 'Hall', syncStatus: 'confirmed' }).run();
    await saveTemplates(templates, { attributeCodes });

    expect(findZone(fixture.database, fixture.panelId, 'W1').syncStatus).toBe(expectedStatus);
  });
});

it('numbers the names of duplicates', () => {
  duplicateProfile(fixture.dependencies, createRequest('elkron-cr200'));
  duplicateProfile(fixture.dependencies, createRequest('elkron-cr200'));

  expect(readProfileNames()).toEqual(['Elkron CR200 (copy)', 'Elkron CR200 (copy 2)']);
});

it('refuses to delete a profile that a panel uses', async () => {
  const { id } = duplicateProfile(fixture.dependencies, createRequest());
  await addSecondPanel(id);

  await expect(deleteProfile(fixture.dependencies, createRequest(id))).rejects.toMatchObject({ messageKey: 'profiles.errors.inUse' });
});

describe.each([
  ['saveProfile', profileId => saveTemplates({}, { profileId })],
  ['deleteProfile', profileId => deleteProfile(fixture.dependencies, createRequest(profileId))],
])('access to %s', (_, changeProfile) => {
  let profileId;

  beforeEach(() => {
    profileId = duplicateProfile(fixture.dependencies, createRequest()).id;
  });

  it('changes nothing when the app lock prompt is cancelled', async () => {
    await setAppLockEnabled(fixture.dependencies, true);
    fixture.dependencies.authenticator.result = 'cancelled';

    await expect(changeProfile(profileId)).rejects.toThrow(CancellationError);

    expect(readProfileNames()).toEqual(['Generic GSM panel (copy)']);
  });

  it('is refused while another, control-only panel uses the profile', async () => {
    const { id: panelId } = await addSecondPanel(profileId);
    await setControlOnly(fixture.dependencies, { panelId, controlOnly: true });

    await expect(changeProfile(profileId)).rejects.toMatchObject({ messageKey: 'profiles.errors.usedByControlOnly' });
  });
});
