/**
 * Returns a function that starts `task`. Calls made while `task` is running are merged into one
 * further run, so a slow query never builds a backlog. `task` must not reject.
 */
export function coalesceCalls(task: () => Promise<void>): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await task();
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) void runWhileRequested();
  };
}
