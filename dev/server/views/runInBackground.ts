/** Errors of a DevTools command whose page, document or request ended before it ran. */
const STALE_TARGET_PATTERN =
  /closed|crashed|Invalid InterceptionId|No target with given id|Not attached to an active page|Unable to capture/;

/** Logs a rejection of `operation`, unless its target no longer exists. */
export function runInBackground(operation: Promise<unknown>): void {
  operation.catch((error: unknown) => {
    if (!STALE_TARGET_PATTERN.test(String(error))) console.error(error);
  });
}
