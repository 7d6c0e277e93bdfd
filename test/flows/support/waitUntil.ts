import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 30_000;

/** Polls `readValue` until it returns a truthy value. A rejection counts as not ready yet. */
export async function waitUntil<Value>(
  description: string,
  readValue: () => Promise<Value | false | null | undefined>,
): Promise<Value> {
  const deadline = Date.now() + TIMEOUT_MS;
  let lastError: unknown;
  while (Date.now() < deadline) {
    try {
      const value = await readValue();
      if (value) return value;
    } catch (error) {
      lastError = error;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`, {
    cause: lastError,
  });
}
