/** Leaves room in a 16 ms frame for the step that crosses the deadline. */
const SLICE_DURATION_MS = 4;

/** A computation that yields wherever it may be paused. */
export type Task<Result> = Generator<void, Result, void>;

/** Reused, because opening a channel costs more than sending a message. */
let channel: MessageChannel | undefined;
let nextSlice: Promise<void> | null = null;
/** Shared by all tasks, so that consecutive short tasks cannot add up to one long slice. */
let sliceDeadline = 0;

/** Uses a message rather than a timer, because nested timers are delayed by at least 4 ms. */
function waitForNextSlice(): Promise<void> {
  channel ??= new MessageChannel();
  const { port1, port2 } = channel;
  nextSlice ??= new Promise((resolve) => {
    port1.onmessage = (): void => {
      port1.onmessage = null;
      nextSlice = null;
      sliceDeadline = performance.now() + SLICE_DURATION_MS;
      resolve();
    };
    port2.postMessage(null);
  });
  return nextSlice;
}

export function* mapInSteps<Item, Result>(
  items: Item[],
  transform: (item: Item) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item));
    yield;
  }
  return results;
}

/** Runs `task` to completion, returning to the event loop every `SLICE_DURATION_MS`. */
export async function runInSlices<Result>(task: Task<Result>): Promise<Result> {
  for (;;) {
    while (performance.now() >= sliceDeadline) await waitForNextSlice();
    const step = task.next();
    if (step.done) return step.value;
  }
}
