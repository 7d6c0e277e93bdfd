export interface Throttler {
  /** Replaces the pending task. The timer is not restarted, so steady typing is still saved. */
  schedule(task: () => void): void;
  /** Runs the pending task now. */
  flush(): void;
  cancel(): void;
}

export function createThrottler(delayMs: number): Throttler {
  let pendingTask: (() => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(timer);
    timer = undefined;
    pendingTask = undefined;
  }

  function flush(): void {
    const task = pendingTask;
    cancel();
    task?.();
  }

  function schedule(task: () => void): void {
    pendingTask = task;
    timer ??= setTimeout(flush, delayMs);
  }

  return { schedule, flush, cancel };
}
