/** The longest stretch of work between two turns of the event loop. */
const YIELD_INTERVAL_MS = 100;

/**
 * Returns a function to await between the steps of a long task. File access on a device is
 * synchronous behind its promises, so it yields through a timer to let touches be handled.
 */
export function createYielder(): () => Promise<void> {
  let lastYieldTime = performance.now();
  return async () => {
    if (performance.now() - lastYieldTime < YIELD_INTERVAL_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYieldTime = performance.now();
  };
}
