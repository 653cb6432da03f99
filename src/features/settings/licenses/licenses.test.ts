import lockfile from '@@/package-lock.json';
import manifest from '@@/package.json';
import { LICENSES } from './licenses';

function listLicenseIds(componentName: string) {
  return LICENSES.filter(license => license.components.some(({ name }) => name === componentName)).map(license => license.id).sort();
}

// After a failure, run `npm run generate-licenses`. A new kind of license also needs its text in license-texts.json.
describe('license list', () => {
  it('names exactly the production dependencies and the works embedded in them', () => {
    const listedNames = new Set(LICENSES.flatMap(license => license.components.map(component => component.name)));

    expect(listedNames).toEqual(new Set([...Object.keys(manifest.dependencies), 'libVLC', 'VLCKit', 'Inter', 'Material Design Icons']));
  });

  it('files each dependency under the license that the lockfile records', () => {
    const names = Object.keys(manifest.dependencies);
    const expectedEntries = names.map(name => [name, lockfile.packages[`node_modules/${name}`].license]);

    expect(names.map(name => [name, listLicenseIds(name).join(' AND ')])).toEqual(expectedEntries);
  });
});
