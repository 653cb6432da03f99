import { readFileSync } from 'node:fs';
import path from 'node:path';
import { exportSetup } from '@/lib/services/backup/setup-export.service';
import { importSetup, pickSetupFile } from '@/lib/services/backup/setup-import.service';

export const SAMPLE_SETUP_TEXT = readFileSync(path.join(__dirname, '../../dev/fixtures/setup.json'), 'utf8');

/** Returns the text of the sample file after `editSetup` has mutated a copy of it. */
export function editSampleSetup(editSetup) {
  const setup = JSON.parse(SAMPLE_SETUP_TEXT);
  editSetup(setup);
  return JSON.stringify(setup);
}

/** Picks and imports `text`. Without `replacedSimNumbers`, it replaces every panel that exists. */
export async function importSetupText(dependencies, text: string, replacedSimNumbers?: string[]) {
  dependencies.fileTransfer.pickedText = text;
  const setup = await pickSetupFile(dependencies);
  await importSetup(dependencies, { setup, replacedSimNumbers: replacedSimNumbers ?? setup.panels.map(panel => panel.simNumber) });
}

export async function exportSetupText(dependencies) {
  await exportSetup(dependencies);
  return dependencies.fileTransfer.sharedFiles.pop().text;
}

export async function exportSetupData(dependencies) {
  return JSON.parse(await exportSetupText(dependencies));
}
