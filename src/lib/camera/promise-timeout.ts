/** Resolves to null if `promise` has not settled after `timeoutMs`. For native calls that cannot be aborted. */
export function resolveWithinTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs, null);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
