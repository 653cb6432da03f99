import type { Database } from '@/lib/database/database';
import type { AlertNumber, Panel, Schedule } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { SetupContent } from '@/lib/schemas/setup-file-codec';
import type { CommandProfile } from '@/types/profile';
import dayjs from 'dayjs';
import { UserFacingError } from '@/lib/errors';
import { isBuiltInProfile } from '@/lib/protocol/built-in-profiles';
import { mayContainPassword } from '@/lib/schemas/setup-file';
import { serializeSetupFile } from '@/lib/schemas/setup-file-codec';
import { groupCamerasByPanelId } from '@/lib/services/camera/camera-query.service';
import { getPanel, listPanels } from '@/lib/services/panel/panel-query.service';
import { getProfile, listProfiles } from '@/lib/services/profile/profile-query.service';
import { authenticateIfAnyPanelIsControlOnly } from '@/lib/services/security/access.service';
import { listPasswords } from '@/lib/services/security/password.service';
import { findContactIdConfig, listAlertNumbersWithDeleted, listRfidCards, listSchedulesWithDeleted } from '@/lib/services/setup/setup-query.service';
import { listZones } from '@/lib/services/setup/zone-query.service';

const ISO_DATE_PATTERN = 'YYYY-MM-DD';

type ExportScope = { panels: Panel[]; profiles: CommandProfile[] };

/** A deleted slot is exported until the panel has cleared it, so that the warning moves to a new phone. */
function isSlotExported(slot: Schedule | AlertNumber): boolean {
  return !slot.isDeleted || slot.mayBeOnPanel;
}

/** Returns whole rows. `serializeSetupFile` keeps only the fields that the file's schema names. */
function readSetupContent(database: Database, { panels, profiles }: ExportScope): SetupContent {
  const camerasByPanelId = groupCamerasByPanelId(database);
  const customProfiles = profiles.filter(profile => !isBuiltInProfile(profile));
  const fileProfileIds = new Map(customProfiles.map((profile, index) => [profile.id, `custom-${index + 1}`]));

  return {
    panels: panels.map(panel => ({
      ...panel,
      profileId: fileProfileIds.get(panel.profileId) ?? panel.profileId,
      simTopUpDate: panel.simTopUpAt === null ? null : dayjs(panel.simTopUpAt).format(ISO_DATE_PATTERN),
      zones: listZones(database, panel.id).filter(zone => zone.name !== ''),
      rfidCards: listRfidCards(database, panel.id),
      schedules: listSchedulesWithDeleted(database, panel.id).filter(isSlotExported),
      alertNumbers: listAlertNumbersWithDeleted(database, panel.id).filter(isSlotExported),
      contactId: findContactIdConfig(database, panel.id),
      cameras: camerasByPanelId.get(panel.id) ?? [],
    })),
    cameras: camerasByPanelId.get(null) ?? [],
    profiles: customProfiles.map(profile => ({
      ...profile,
      id: fileProfileIds.get(profile.id),
      taughtPhrases: profile.taughtPhrases.filter(phrase => !mayContainPassword(phrase)),
    })),
  };
}

async function shareSetupFile(dependencies: AppDependencies, namePrefix: string, scope: ExportScope): Promise<void> {
  await authenticateIfAnyPanelIsControlOnly(dependencies);
  const storedPasswords = await listPasswords(dependencies);
  const text = serializeSetupFile(readSetupContent(dependencies.database, scope), storedPasswords);
  const name = `${namePrefix}-${dayjs().format(ISO_DATE_PATTERN)}.json`;
  await dependencies.fileTransfer.shareFile({ name, mimeType: 'application/json', text }).catch(() => {
    throw new UserFacingError('backup.errors.shareFailed', `FileTransfer.shareFile rejected for ${name}`);
  });
}

/** Hands every panel, camera and custom profile to the share sheet. */
export async function exportSetup(dependencies: AppDependencies): Promise<void> {
  const { database } = dependencies;
  await shareSetupFile(dependencies, 'nightlatch-setup', { panels: listPanels(database), profiles: listProfiles(database) });
}

/** Hands one panel to the share sheet, control-only and with the member's `userSlot`. */
export async function exportSetupForMember(dependencies: AppDependencies, input: { panelId: string; userSlot: number }): Promise<void> {
  const { database } = dependencies;
  const panel = getPanel(database, input.panelId);
  await shareSetupFile(dependencies, `nightlatch-member-${input.userSlot}`, {
    panels: [{ ...panel, userSlot: input.userSlot, controlOnly: true }],
    profiles: [getProfile(database, panel.profileId)],
  });
}
