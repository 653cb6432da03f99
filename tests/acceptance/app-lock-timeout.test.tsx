import { advanceTime, flushUpdates, pressButton, setAppState } from '../support/app-driver';
import { createDeferred, launchUnlockedApp, queryLockScreen, suspendApp } from '../support/app-lock-driver';
import { HOUR_MS, MINUTE_MS, shiftClock } from '../support/clock';
import { createPanelFixture } from '../support/panel-fixture';

let dependencies;

beforeEach(async () => {
  ({ dependencies } = await createPanelFixture());
  await launchUnlockedApp(dependencies);
});

describe('time in the background', () => {
  it('does not lock after 59 seconds', async () => {
    await suspendApp(59_000);

    expect(queryLockScreen()).toBeNull();
  });

  it('locks after 60 seconds', async () => {
    await suspendApp(60_000);

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  it('does not include time in the inactive state', async () => {
    await setAppState('inactive');
    await advanceTime(2 * MINUTE_MS);
    await setAppState('active');

    expect(queryLockScreen()).toBeNull();
  });
});

describe('time in the composer', () => {
  beforeEach(async () => {
    dependencies.smsComposer.send = () => new Promise(() => {});
    dependencies.authenticator.result = 'success';
    await pressButton('Disarm');
    dependencies.authenticator.result = 'cancelled';
  });

  it('causes no second prompt within 10 minutes', async () => {
    await suspendApp(9 * MINUTE_MS);

    expect(dependencies.authenticator.promptCount).toBe(1);
  });

  it('locks after 10 minutes', async () => {
    await suspendApp(10 * MINUTE_MS);

    expect(queryLockScreen()).toBeOnTheScreen();
  });
});

it('does not lock during a 9-minute call to the panel', async () => {
  await pressButton('Call Panel');
  await suspendApp(9 * MINUTE_MS);

  expect(queryLockScreen()).toBeNull();
});

it('does not prompt again at the resume that a cancelled unlock prompt causes', async () => {
  await suspendApp(MINUTE_MS);
  await suspendApp(1000);

  expect(dependencies.authenticator.promptCount).toBe(1);
});

describe('a Disarm prompt that keeps the app in the background', () => {
  let prompt;

  beforeEach(async () => {
    prompt = createDeferred();
    jest.spyOn(dependencies.authenticator, 'authenticate').mockReturnValueOnce(prompt.promise);
    await pressButton('Disarm');
    await setAppState('background');
    shiftClock(HOUR_MS);
  });

  async function answerPrompt(result) {
    prompt.resolve(result);
    await flushUpdates();
  }

  it('leaves the app unlocked when it succeeds before the resume', async () => {
    await answerPrompt('success');
    await setAppState('active');

    expect(queryLockScreen()).toBeNull();
  });

  it('leaves the app unlocked when it succeeds after the resume', async () => {
    await setAppState('active');
    await answerPrompt('success');

    expect(queryLockScreen()).toBeNull();
  });

  it('locks the app when it is cancelled', async () => {
    await answerPrompt('cancelled');
    await setAppState('active');

    expect(queryLockScreen()).toBeOnTheScreen();
  });
});
