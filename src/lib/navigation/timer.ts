export interface Timer {
  /** Does nothing while the timer is running, so repeated calls cannot postpone it. */
  start(): void;
  /** Returns true when the timer was running. */
  cancel(): boolean;
}

export function createTimer(delayMs: number, onTimeout: () => void): Timer {
  let timeoutId: ReturnType<typeof setTimeout> | null = null;

  return {
    start() {
      timeoutId ??= setTimeout(() => {
        timeoutId = null;
        onTimeout();
      }, delayMs);
    },

    cancel() {
      if (timeoutId === null) return false;
      clearTimeout(timeoutId);
      timeoutId = null;
      return true;
    },
  };
}
