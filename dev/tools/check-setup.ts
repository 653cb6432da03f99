import type { PickedFile } from '@/types/capabilities';
import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import process from 'node:process';
import { UserFacingError } from '@/lib/errors';
import { describeError } from '@/lib/i18n/describe-error';
import { initializeI18n } from '@/lib/i18n/initialize-i18n';
import { readSetupFile } from '@/lib/schemas/setup-file-codec';

function openFile(filePath: string): PickedFile {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats) {
    throw new Error(`File not found: ${filePath}`);
  }
  if (stats.isDirectory()) {
    throw new Error(`Expected a file, received a directory: ${filePath}`);
  }
  return { byteCount: stats.size, readText: () => readFile(filePath, 'utf8') };
}

async function printSetup([fileArgument, ...extraArguments]: string[]): Promise<void> {
  if (fileArgument === undefined || extraArguments.length > 0) {
    throw new Error('Usage: npm run check-setup -- FILE');
  }
  // npm runs a script in the project root, and sets INIT_CWD to the caller's working directory.
  const file = openFile(path.resolve(process.env.INIT_CWD ?? '', fileArgument));
  const setup = await readSetupFile(file, []);
  process.stdout.write(`${JSON.stringify(setup, null, 2)}\n`);
}

initializeI18n();
printSetup(process.argv.slice(2)).catch((error: Error) => {
  console.error(error instanceof UserFacingError ? describeError(error) : error.message);
  process.exitCode = 1;
});
