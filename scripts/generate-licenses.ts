import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/features/settings/licenses/packages.json';

type Manifest = {
  license: string;
  author?: string | { name: string };
  dependencies: Record<string, string>;
};

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8')) as Manifest;
}

/** Returns the copyright lines of the package's license file or, if it has none, the package's author. */
function readAttribution(directory: string, { author }: Manifest): string {
  const fileName = readdirSync(directory).find(name => /^licen[cs]e(?:\.\w+)?$/i.test(name));
  const copyrightLines = fileName && readFileSync(path.join(directory, fileName), 'utf8').match(/^Copyright .+$/gm);
  const authorName = typeof author === 'string' ? author : author?.name;
  const attribution = copyrightLines ? copyrightLines.join('\n') : authorName;
  if (attribution === undefined) {
    throw new Error(`${directory} has neither a copyright line nor an author`);
  }
  return attribution;
}

const packages = Object.keys(readManifest('.').dependencies).map((name) => {
  const directory = path.join('node_modules', name);
  const manifest = readManifest(directory);
  return { name, licenseIds: manifest.license.split(' AND '), attribution: readAttribution(directory, manifest) };
});

writeFileSync(OUTPUT_PATH, `${JSON.stringify(packages, null, 2)}\n`);
