/** Lets the mutations of one render arrive before any work is done. */
const MIN_DELAY_MS = 100;
/** A run looks very long if the app was suspended during it. */
const MAX_DELAY_MS = 10_000;
/** Idle time per unit of work, which keeps the work under a tenth of the page's time. */
const IDLE_RATIO = 10;

/** Returns a function that schedules `work`. The longer a run takes, the later the next one starts. */
export function throttleByCost(work: () => Promise<void>): () => void {
  let isBusy = false;
  let isRequested = false;
  let earliestStart = 0;

  async function runWork(): Promise<void> {
    const startTime = performance.now();
    isRequested = false;
    try {
      await work();
    } finally {
      const endTime = performance.now();
      earliestStart = endTime + Math.min(IDLE_RATIO * (endTime - startTime), MAX_DELAY_MS);
      isBusy = false;
      if (isRequested) scheduleWork();
    }
  }

  function scheduleWork(): void {
    isRequested = true;
    if (isBusy) return;
    isBusy = true;
    setTimeout(runWork, Math.max(MIN_DELAY_MS, earliestStart - performance.now()));
  }

  return scheduleWork;
}
