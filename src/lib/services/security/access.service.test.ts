import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { editSampleSetup, importSetupText } from '@@/tests/support/setup-file-fixture';
import { CancellationError } from '@/lib/errors';
import { listCameras } from '@/lib/services/camera/camera-query.service';
import { createCamera, deleteCamera, updateCamera } from '@/lib/services/camera/camera.service';
import { copyAlertLink, deleteLinkToken, generateLinkToken } from '@/lib/services/message/alert-link.service';
import { saveEmergencyDetails } from '@/lib/services/panel/alarm.service';
import { listPanels } from '@/lib/services/panel/panel-query.service';
import { saveTopUpDate } from '@/lib/services/panel/sim-status.service';
import { getProfile } from '@/lib/services/profile/profile-query.service';
import { deleteProfile, duplicateProfile, saveProfile } from '@/lib/services/profile/profile.service';
import { removePhrase, teachPhrase } from '@/lib/services/profile/taught-phrase.service';
import { updatePreferences } from '@/lib/services/settings/preference.service';
import { setControlOnly } from '@/lib/services/settings/security-settings.service';
import { addAlertNumber, deleteAlertNumber, updateAlertNumber } from '@/lib/services/setup/alert-number.service';
import { saveContactIdConfig } from '@/lib/services/setup/contact-id.service';
import { deleteRfidCard, saveRfidCard } from '@/lib/services/setup/rfid-card.service';
import { deleteSchedule, saveSchedule } from '@/lib/services/setup/schedule.service';
import { findContactIdConfig, listAlertNumbers, listRfidCards, listSchedules } from '@/lib/services/setup/setup-query.service';
import { markSlotCleared, planSync, requeueRecords, sendSetupMessage } from '@/lib/services/setup/sync.service';
import { listZones } from '@/lib/services/setup/zone-query.service';
import { saveZone } from '@/lib/services/setup/zone.service';
import { authenticateIfAppLockOrControlOnly } from './access.service';

let dependencies;
let otherPanelId;
/** Valid service inputs that refer to the control-only panel. */
let inputs;

function toCameraInput(camera, panelId) {
  return { ...camera, cameraId: camera.id, panelId, username: '', password: '', isShared: camera.panelId === null };
}

beforeEach(async () => {
  const fixture = await createPanelFixture();
  const { database, panelId } = fixture;
  ({ dependencies } = fixture);
  // The two panels of the sample file share a custom profile and a camera.
  await importSetupText(dependencies, editSampleSetup((setup) => {
    setup.panels[0].profileId = setup.panels[1].profileId;
    setup.cameras = setup.panels[0].cameras;
  }));

  const profile = getProfile(database, fixture.readPanel().profileId);
  const cameras = listCameras(database, panelId).map(camera => toCameraInput(camera, panelId));
  const syncScope = { panelId, actions: ['zoneSet'] };
  otherPanelId = listPanels(database).find(panel => panel.id !== panelId).id;
  inputs = {
    panelId,
    syncScope,
    panel: { ...fixture.readPanel(), panelId },
    zone: listZones(database, panelId)[0],
    rfidCard: listRfidCards(database, panelId)[0],
    schedule: listSchedules(database, panelId)[0],
    alertNumber: listAlertNumbers(database, panelId)[0],
    newAlertNumber: { panelId, number: '+447700900999', kinds: ['sms'] },
    contactId: findContactIdConfig(database, panelId),
    setupMessage: { panelId, plannedMessage: (await planSync(dependencies, syncScope)).messages[0] },
    profile: { ...profile, panelId, profileId: profile.id },
    taughtPhrase: { panelId, profileId: profile.id, phrase: profile.taughtPhrases[0] },
    newPhrase: { eventId: (await fixture.pasteText('Anlage bereit')).event.id, meaning: 'away', zoneCode: null },
    camera: cameras.find(camera => !camera.isShared),
    sharedCamera: cameras.find(camera => camera.isShared),
  };

  await setControlOnly(dependencies, { panelId, controlOnly: true });
});

describe('a control-only panel', () => {
  it.each([
    [saveZone, 'zone'],
    [saveRfidCard, 'rfidCard'],
    [deleteRfidCard, 'rfidCard'],
    [saveSchedule, 'schedule'],
    [deleteSchedule, 'schedule'],
    [markSlotCleared, 'schedule'],
    [addAlertNumber, 'newAlertNumber'],
    [updateAlertNumber, 'alertNumber'],
    [deleteAlertNumber, 'alertNumber'],
    [saveContactIdConfig, 'contactId'],
    [sendSetupMessage, 'setupMessage'],
    [requeueRecords, 'syncScope'],
    [saveProfile, 'profile'],
    [duplicateProfile, 'profile'],
    [deleteProfile, 'profile'],
    [teachPhrase, 'newPhrase'],
    [removePhrase, 'taughtPhrase'],
    [createCamera, 'camera'],
    [updateCamera, 'camera'],
    [deleteCamera, 'camera'],
    [generateLinkToken, 'panelId'],
    [deleteLinkToken, 'panelId'],
    [copyAlertLink, 'panelId'],
  ])('refuses %p', async (serviceFunction, inputName) => {
    await expect(async () => serviceFunction(dependencies, inputs[inputName])).rejects.toMatchObject({ messageKey: 'common.errors.controlOnly' });
  });

  it.each([saveEmergencyDetails, saveTopUpDate])('requires authentication for %p', async (serviceFunction) => {
    dependencies.authenticator.result = 'cancelled';

    await expect(serviceFunction(dependencies, inputs.panel)).rejects.toThrow(CancellationError);
  });
});

describe('another panel on the same phone', () => {
  it('cannot edit the profile that the control-only panel uses', async () => {
    await expect(saveProfile(dependencies, { ...inputs.profile, panelId: otherPanelId }))
      .rejects
      .toMatchObject({ messageKey: 'profiles.errors.usedByControlOnly' });
  });

  it('cannot delete a camera of the control-only panel', async () => {
    await expect(deleteCamera(dependencies, { ...inputs.camera, panelId: otherPanelId }))
      .rejects
      .toMatchObject({ messageKey: 'common.errors.controlOnly' });
  });

  it.each([createCamera, updateCamera, deleteCamera])('requires authentication for %p on a shared camera', async (serviceFunction) => {
    dependencies.authenticator.result = 'cancelled';

    await expect(serviceFunction(dependencies, { ...inputs.sharedCamera, panelId: otherPanelId })).rejects.toThrow(CancellationError);
  });
});

it('prompts once when both app lock and control-only mode apply', async () => {
  updatePreferences(dependencies.database, { isAppLockEnabled: true });
  await authenticateIfAppLockOrControlOnly(dependencies);

  expect(dependencies.authenticator.promptCount).toBe(1);
});
