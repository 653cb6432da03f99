export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Every test starts with fake timers on Monday 4 January 2027 at 08:14, local time. */
export const START_TIME = new Date(2027, 0, 4, 8, 14).getTime();

/** Moves the clock without running timers, as when the app is closed. A negative value sets it back. */
export function shiftClock(milliseconds: number) {
  jest.setSystemTime(Date.now() + milliseconds);
}
