import type { CameraDiff } from './camera-import.service';
import type { Database } from '@/lib/database/database';
import type { Panel } from '@/lib/database/schema';
import type { AppDependencies } from '@/lib/dependencies';
import type { CameraSetup, PanelSetup, SetupFile } from '@/lib/schemas/setup-file';
import type { CommandProfile } from '@/types/profile';
import dayjs from 'dayjs';
import { createId } from '@/lib/database/create-id';
import { UserFacingError } from '@/lib/errors';
import { readSetupFile } from '@/lib/schemas/setup-file-codec';
import { groupCamerasByPanelId } from '@/lib/services/camera/camera-query.service';
import { deleteSnapshotFiles } from '@/lib/services/camera/camera-snapshot.service';
import { listPanels } from '@/lib/services/panel/panel-query.service';
import { insertPanel, updatePanelRow } from '@/lib/services/panel/panel.service';
import { authenticateIfAppLockOrControlOnly } from '@/lib/services/security/access.service';
import { listPasswords } from '@/lib/services/security/password.service';
import { commitWithSecrets, getCameraCredentialsKey } from '@/lib/services/security/secret.service';
import { updatePreferences } from '@/lib/services/settings/preference.service';
import { applyCameraDiff, diffCameras, insertCameras } from './camera-import.service';
import { importProfiles } from './profile-import.service';
import { replaceSetupRecords } from './setup-replacement.service';

export type PanelMatch = {
  filePanel: PanelSetup;
  /** The panel on this phone that has the same SIM number. */
  storedPanel: Panel | null;
};

type ImportRequest = {
  setup: SetupFile;
  /** A panel that matches a stored one is skipped unless its SIM number is listed here. */
  replacedSimNumbers: string[];
};

type PanelImport = PanelMatch & { cameraDiff: CameraDiff };

type ImportPlan = {
  panelImports: PanelImport[];
  profiles: CommandProfile[];
  newSharedCameras: CameraSetup[];
};

/** Opens the file picker and validates the chosen file. Resolves to null if the user cancels. Writes nothing. */
export async function pickSetupFile(dependencies: AppDependencies): Promise<SetupFile | null> {
  const file = await dependencies.fileTransfer.pickFile().catch(() => {
    throw new UserFacingError('backup.errors.unreadable', 'FileTransfer.pickFile rejected');
  });
  return file && readSetupFile(file, await listPasswords(dependencies));
}

export function matchPanels(filePanels: PanelSetup[], storedPanels: Panel[]): PanelMatch[] {
  const storedPanelsBySimNumber = new Map(storedPanels.map(panel => [panel.simNumber, panel]));
  return filePanels.map(filePanel => ({ filePanel, storedPanel: storedPanelsBySimNumber.get(filePanel.simNumber) ?? null }));
}

export function omitSkippedPanels(matches: PanelMatch[], replacedSimNumbers: string[]): PanelMatch[] {
  const simNumbers = new Set(replacedSimNumbers);
  return matches.filter(({ storedPanel }) => storedPanel === null || simNumbers.has(storedPanel.simNumber));
}

function planImport(database: Database, { setup, replacedSimNumbers }: ImportRequest): ImportPlan {
  const matches = omitSkippedPanels(matchPanels(setup.panels, listPanels(database)), replacedSimNumbers);
  const camerasByPanelId = groupCamerasByPanelId(database);
  const usedProfileIds = new Set(setup.panels.map(panel => panel.profileId));
  const requiredProfileIds = new Set(matches.map(match => match.filePanel.profileId));

  return {
    panelImports: matches.map(({ filePanel, storedPanel }) => {
      const storedCameras = storedPanel && camerasByPanelId.get(storedPanel.id);
      return { filePanel, storedPanel, cameraDiff: diffCameras(storedCameras ?? [], filePanel.cameras) };
    }),
    // A profile that only skipped panels use is skipped with them.
    profiles: setup.profiles.filter(({ id }) => requiredProfileIds.has(id) || !usedProfileIds.has(id)),
    newSharedCameras: diffCameras(camerasByPanelId.get(null) ?? [], setup.cameras).added,
  };
}

/** Without a passcode, anyone could turn control-only mode off again. */
async function assertControlOnlyIsAvailable({ authenticator }: AppDependencies, matches: PanelMatch[]): Promise<void> {
  const match = matches.find(({ filePanel, storedPanel }) => filePanel.controlOnly && !storedPanel?.controlOnly);
  if (match && !await authenticator.isAvailable()) {
    throw new UserFacingError('backup.errors.noPasscode', 'Authenticator.isAvailable returned false', { name: match.filePanel.name });
  }
}

/** Inserts or updates the row of the panel, and returns its id. */
function writePanel(database: Database, { filePanel, storedPanel }: PanelMatch, profileId: string): string {
  const { name, simNumber, userSlot, oneKeyMode, address, keyholderName, keyholderNumber, simTopUpDate } = filePanel;
  const simTopUpAt = simTopUpDate === null ? null : dayjs(simTopUpDate).valueOf();
  const values = { name, simNumber, userSlot, profileId, oneKeyMode, address, keyholderName, keyholderNumber, simTopUpAt };
  if (storedPanel === null) {
    // The id is new, so a password that survived a reinstall in the iOS keychain is not reused.
    return insertPanel(database, { ...values, id: createId(), controlOnly: filePanel.controlOnly }).id;
  }
  updatePanelRow(database, storedPanel, { ...values, controlOnly: storedPanel.controlOnly || filePanel.controlOnly });
  return storedPanel.id;
}

function writeImportPlan(database: Database, plan: ImportPlan): void {
  const storedProfileIds = importProfiles(database, plan.profiles);
  for (const [index, panelImport] of plan.panelImports.entries()) {
    const { filePanel, cameraDiff } = panelImport;
    const panelId = writePanel(database, panelImport, storedProfileIds.get(filePanel.profileId) ?? filePanel.profileId);
    replaceSetupRecords(database, panelId, filePanel);
    applyCameraDiff(database, panelId, cameraDiff);
    if (index === 0) {
      updatePreferences(database, { activePanelId: panelId });
    }
  }
  insertCameras(database, null, plan.newSharedCameras);
}

/** Writes `request.setup` in one transaction, and makes its first imported panel the active one. */
export async function importSetup(dependencies: AppDependencies, request: ImportRequest): Promise<void> {
  const { database, secretStore } = dependencies;
  await authenticateIfAppLockOrControlOnly(dependencies);
  const plan = planImport(database, request);
  await assertControlOnlyIsAvailable(dependencies, plan.panelImports);

  const removedCameras = plan.panelImports.flatMap(({ cameraDiff }) => cameraDiff.removed);
  const secretChanges = Object.fromEntries(removedCameras.map(camera => [getCameraCredentialsKey(camera.id), null]));
  await commitWithSecrets(secretStore, secretChanges, () => database.transaction(transaction => writeImportPlan(transaction, plan)));
  deleteSnapshotFiles(dependencies, removedCameras);
}
