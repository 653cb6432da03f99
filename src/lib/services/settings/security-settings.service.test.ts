import { createPanelFixture } from '@@/tests/support/panel-fixture';
import { addTestPanel } from '@@/tests/support/test-dependencies';
import { getPanel } from '@/lib/services/panel/panel-query.service';
import { setAppLockEnabled, setControlOnly } from './security-settings.service';

let fixture;
let dependencies;

beforeEach(async () => {
  fixture = await createPanelFixture();
  ({ dependencies } = fixture);
});

function changeControlOnly(controlOnly: boolean) {
  return setControlOnly(dependencies, { panelId: fixture.panelId, controlOnly });
}

describe('setAppLockEnabled', () => {
  it('refuses to enable the lock without a passcode', async () => {
    dependencies.authenticator.result = 'unavailable';

    await expect(setAppLockEnabled(dependencies, true)).rejects.toMatchObject({ messageKey: 'settings.noPasscode.description' });
  });
});

describe('setControlOnly', () => {
  it('refuses to enable the mode without a passcode', async () => {
    dependencies.authenticator.result = 'unavailable';

    await expect(changeControlOnly(true)).rejects.toMatchObject({ messageKey: 'settings.noPasscode.description' });
  });

  it('leaves other panels unchanged', async () => {
    const otherPanel = await addTestPanel(dependencies, { simNumber: '+447700900456' });
    await changeControlOnly(true);

    expect(getPanel(fixture.database, otherPanel.id).controlOnly).toBe(false);
  });

  it('keeps the mode when the authenticator rejects', async () => {
    await changeControlOnly(true);
    dependencies.authenticator.result = 'error';

    await expect(changeControlOnly(false)).rejects.toMatchObject({ messageKey: 'appLock.authenticationFailed' });
    expect(fixture.readPanel().controlOnly).toBe(true);
  });

  it('disables the mode after the passcode was removed', async () => {
    await changeControlOnly(true);
    dependencies.authenticator.result = 'unavailable';
    await changeControlOnly(false);

    expect(fixture.readPanel().controlOnly).toBe(false);
  });
});
