import { createFakeCapabilities } from '@@/dev/fakes/fake-capabilities';
import { MINUTE_MS } from '@@/tests/support/clock';
import { createLockAwareCapabilities } from './lock-aware-capabilities';
import { createLockTimer } from './lock-timer';

let fakes;
let lockTimer;
let capabilities;

beforeEach(() => {
  fakes = createFakeCapabilities();
  lockTimer = createLockTimer();
  capabilities = createLockAwareCapabilities(fakes, lockTimer);
});

function hasTimedOutAfter(backgroundDurationMs: number) {
  lockTimer.start();
  jest.advanceTimersByTime(backgroundDurationMs);
  return lockTimer.stop();
}

describe('the 10-minute timeout', () => {
  it.each([
    ['smsComposer', 'send'],
    ['dialer', 'dial'],
    ['fileTransfer', 'pickFile'],
    ['fileTransfer', 'shareFile'],
    ['snapshotStore', 'shareFile'],
  ])('applies while %s.%s is pending', (capabilityName, methodName) => {
    fakes[capabilityName][methodName] = () => new Promise(() => {});
    void capabilities[capabilityName][methodName]();

    expect(hasTimedOutAfter(9 * MINUTE_MS)).toBe(false);
  });

  it('ends when the composer closes', async () => {
    await capabilities.smsComposer.send('+447700900123', 'STATUS');

    expect(hasTimedOutAfter(MINUTE_MS)).toBe(true);
  });

  it('applies when the Phone app opens 4 seconds after dial resolves', async () => {
    await capabilities.dialer.dial('+447700900123');
    jest.advanceTimersByTime(4000);

    expect(hasTimedOutAfter(9 * MINUTE_MS)).toBe(false);
  });

  it('ends when the Phone app has not opened after 5 seconds', async () => {
    await capabilities.dialer.dial('+447700900123');
    jest.advanceTimersByTime(5000);

    expect(hasTimedOutAfter(MINUTE_MS)).toBe(true);
  });

  it('ends when the user returns from the Phone app', async () => {
    await capabilities.dialer.dial('+447700900123');
    lockTimer.start();
    lockTimer.stop();

    expect(hasTimedOutAfter(MINUTE_MS)).toBe(true);
  });

  it('does not apply after dial rejects', async () => {
    fakes.dialer.dial = () => Promise.reject(new Error('Unable to open URL'));
    await expect(capabilities.dialer.dial('+447700900123')).rejects.toThrow('Unable to open URL');

    expect(hasTimedOutAfter(MINUTE_MS)).toBe(true);
  });
});
