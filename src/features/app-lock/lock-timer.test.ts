import { HOUR_MS, MINUTE_MS, shiftClock } from '@@/tests/support/clock';
import { createLockTimer } from './lock-timer';

let lockTimer;

beforeEach(() => {
  lockTimer = createLockTimer();
});

describe('createLockTimer', () => {
  it.each([[59_999, false], [60_000, true]])('after %i ms, reports a timeout: %s', (elapsedMs, expectedResult) => {
    lockTimer.start();
    jest.advanceTimersByTime(elapsedMs);

    expect(lockTimer.stop()).toBe(expectedResult);
  });

  it('does not time out unless it was started', () => {
    jest.advanceTimersByTime(HOUR_MS);

    expect(lockTimer.stop()).toBe(false);
  });

  it('measures from the first of two starts', () => {
    lockTimer.start();
    jest.advanceTimersByTime(MINUTE_MS);
    lockTimer.start();

    expect(lockTimer.stop()).toBe(true);
  });

  it('times out when the clock is set to before the start', () => {
    lockTimer.start();
    shiftClock(-1000);

    expect(lockTimer.stop()).toBe(true);
  });

  it('times out when the clock is set back to within the timeout', () => {
    lockTimer.start();
    jest.advanceTimersByTime(HOUR_MS + 10_000);
    shiftClock(-HOUR_MS);

    expect(lockTimer.stop()).toBe(true);
  });

  it('keeps running after resetElapsedTime', () => {
    lockTimer.start();
    lockTimer.resetElapsedTime();
    jest.advanceTimersByTime(MINUTE_MS);

    expect(lockTimer.stop()).toBe(true);
  });
});
