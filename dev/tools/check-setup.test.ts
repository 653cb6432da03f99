import { spawnSync } from 'node:child_process';
import path from 'node:path';
import sampleSetup from '../fixtures/setup.json';

/** Runs the npm script from `tests/`, so that a relative path differs from one at the project root. */
function runCheckSetup(...scriptArguments: string[]) {
  const options = { cwd: path.join(__dirname, '../../tests'), encoding: 'utf8' };
  return spawnSync('npm', ['run', '--silent', 'check-setup', '--', ...scriptArguments], options);
}

it('prints the setup in a file whose path is relative to the working directory', () => {
  const { status, stdout } = runCheckSetup('../dev/fixtures/setup.json');

  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual(sampleSetup);
});

it.each([
  ['no argument', [], 'Usage: npm run check-setup -- FILE'],
  ['a missing file', ['missing.json'], 'File not found: '],
  ['a directory', ['fixtures'], 'Expected a file, received a directory: '],
  ['a foreign file', ['../package.json'], 'This is not a Nightlatch setup file.'],
])('exits with 1 and a message for %s', (_, scriptArguments, expectedMessage) => {
  expect(runCheckSetup(...scriptArguments)).toMatchObject({ status: 1, stdout: '', stderr: expect.stringContaining(expectedMessage) });
});
