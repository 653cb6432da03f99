import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { setupFileArbitrary } from '@@/tests/support/setup-file-arbitrary';
import { exportSetupData, exportSetupText, importSetupText, SAMPLE_SETUP_TEXT } from '@@/tests/support/setup-file-fixture';
import { createTestDependencies, dumpDatabase } from '@@/tests/support/test-dependencies';
import fc from 'fast-check';
import { profiles } from '@/lib/database/schema';
import { createCamera } from '@/lib/services/camera/camera.service';
import { findLinkToken, generateLinkToken } from '@/lib/services/message/alert-link.service';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 25 };

async function createPhoneWithSetup(text: string) {
  const dependencies = await createTestDependencies();
  await importSetupText(dependencies, text);
  return dependencies;
}

it('restores every exported field on a fresh install', async () => {
  await fc.assert(fc.asyncProperty(setupFileArbitrary, async (setup) => {
    const oldPhone = await createPhoneWithSetup(JSON.stringify(setup));

    const newPhone = await createPhoneWithSetup(await exportSetupText(oldPhone));

    expect(await exportSetupData(newPhone)).toEqual(setup);
  }), PROPERTY_OPTIONS);
});

it('changes no row when the same file is imported again', async () => {
  await fc.assert(fc.asyncProperty(setupFileArbitrary, async (setup) => {
    const dependencies = await createPhoneWithSetup(JSON.stringify(setup));
    const expectedRows = dumpDatabase(dependencies.database);

    await importSetupText(dependencies, JSON.stringify(setup));

    expect(dumpDatabase(dependencies.database)).toEqual(expectedRows);
  }), PROPERTY_OPTIONS);
});

it('writes no password, camera login or link token to the file', async () => {
  const secretsArbitrary = fc.record({
    // A phone number in the sample can contain the same digits by coincidence.
    panelPassword: fc.stringMatching(/^\d{4,6}$/).filter(password => !SAMPLE_SETUP_TEXT.includes(password)),
    username: fc.stringMatching(/^U[a-z]{5}\d$/),
    password: fc.stringMatching(/^P[a-zA-Z0-9!*~]{7,12}$/),
  });
  const urlFormatterArbitrary = fc.constantFrom(
    (username, password) => `rtsp://${username}:${password}@127.0.0.2/stream1`,
    (username, password) => `http://127.0.0.2/videostream.cgi?user=${username}&pwd=${password}`,
    (username, password) => `rtsp://127.0.0.2/user=${username}&password=${password}&channel=1&stream=0.sdp`,
    (_, password) => `rtsp://127.0.0.2/${password}/live`,
  );

  await fc.assert(fc.asyncProperty(secretsArbitrary, urlFormatterArbitrary, async ({ panelPassword, username, password }, formatUrl) => {
    const { dependencies, database, panelId } = await createPanelFixture({ password: panelPassword });
    await importSetupText(dependencies, SAMPLE_SETUP_TEXT);
    await createCamera(dependencies, { panelId, name: 'Yard', streamUrl: formatUrl(username, password), snapshotUrl: '', username, password, isShared: false });
    await generateLinkToken(dependencies, panelId);
    const linkToken = await findLinkToken(dependencies, panelId);
    const taughtPhrases = [`${panelPassword}1 accepted`, linkToken].map(text => ({ text, meaning: 'away', zoneCode: null }));
    database.update(profiles).set({ taughtPhrases }).run();

    const text = await exportSetupText(dependencies);

    expect([panelPassword, username, password, linkToken].filter(secret => text.includes(secret))).toEqual([]);
  }), PROPERTY_OPTIONS);
});
