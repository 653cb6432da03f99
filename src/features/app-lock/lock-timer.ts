const BACKGROUND_TIMEOUT_MS = 60_000;
const SYSTEM_SCREEN_TIMEOUT_MS = 10 * 60_000;

/** Measures how long the app has been in the background. */
export type LockTimer = {
  /** Call when the app enters the background. */
  start: () => void;
  /** Call when the app becomes active. Returns whether the timeout has elapsed. */
  stop: () => boolean;
  /** Discards the time that has elapsed so far. */
  resetElapsedTime: () => void;
  /**
   * Runs `openScreen`. The longer timeout applies if the app enters the background before its
   * promise settles, or up to `launchDelayMs` after it resolves.
   */
  trackSystemScreen: <T>(openScreen: () => Promise<T>, launchDelayMs?: number) => Promise<T>;
};

type ClockReading = {
  wallMs: number;
  monotonicMs: number;
};

function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** Uses both clocks: the user can set the wall clock, and the monotonic clock stops while Android sleeps. */
function getElapsedMs(start: ClockReading): number {
  const now = readClocks();
  if (now.wallMs < start.wallMs) {
    return Infinity;
  }
  return Math.max(now.wallMs - start.wallMs, now.monotonicMs - start.monotonicMs);
}

export function createLockTimer(): LockTimer {
  let backgroundPeriod: { start: ClockReading; timeoutMs: number } | null = null;
  let expectedLaunch: { start: ClockReading; delayMs: number } | null = null;
  let openScreenCount = 0;

  function isSystemScreenOpen(): boolean {
    return openScreenCount > 0 || (expectedLaunch !== null && getElapsedMs(expectedLaunch.start) < expectedLaunch.delayMs);
  }

  return {
    start() {
      backgroundPeriod ??= { start: readClocks(), timeoutMs: isSystemScreenOpen() ? SYSTEM_SCREEN_TIMEOUT_MS : BACKGROUND_TIMEOUT_MS };
    },
    stop() {
      const hasTimedOut = backgroundPeriod !== null && getElapsedMs(backgroundPeriod.start) >= backgroundPeriod.timeoutMs;
      backgroundPeriod = null;
      expectedLaunch = null;
      return hasTimedOut;
    },
    resetElapsedTime() {
      if (backgroundPeriod) {
        backgroundPeriod.start = readClocks();
      }
    },
    async trackSystemScreen(openScreen, launchDelayMs = 0) {
      openScreenCount += 1;
      try {
        const result = await openScreen();
        expectedLaunch = { start: readClocks(), delayMs: launchDelayMs };
        return result;
      }
      finally {
        openScreenCount -= 1;
      }
    },
  };
}
