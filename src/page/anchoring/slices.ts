/** Leaves room in a 16 ms frame for the step that crosses the deadline. */
const SLICE_DURATION_MS = 6;

/** A computation that yields wherever it may be paused. */
export type Task<Result> = Generator<void, Result, void>;

/** Uses a message rather than a timer, because nested timers are delayed by at least 4 ms. */
function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = (): void => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** Shared by all tasks, so that consecutive short tasks cannot add up to one long slice. */
let sliceDeadline = 0;

/** Runs `task` to completion, returning to the event loop every `SLICE_DURATION_MS`. */
export async function runInSlices<Result>(task: Task<Result>): Promise<Result> {
  for (;;) {
    if (performance.now() >= sliceDeadline) {
      await waitForNextTask();
      sliceDeadline = performance.now() + SLICE_DURATION_MS;
    }
    const step = task.next();
    if (step.done) return step.value;
  }
}
