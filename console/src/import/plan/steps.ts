const SLICE_DURATION_MS = 12;

/** A computation that can pause wherever it yields, which is at least once for each row. */
export type Steps<Result = void> = Generator<void, Result, void>;

export function completeSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Browsers delay a timer by a second or more in a hidden tab, and a message not at all. */
function waitForNextTask(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

/** Completes `steps` in slices, between which the page handles input and paints. */
export async function completeStepsInSlices<Result>(
  steps: Steps<Result>,
  signal: AbortSignal,
): Promise<Result> {
  for (;;) {
    signal.throwIfAborted();
    const sliceEndTime = performance.now() + SLICE_DURATION_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (performance.now() < sliceEndTime);
    await waitForNextTask();
  }
}

export function* mapInSteps<Value, Result>(
  values: Iterable<Value>,
  mapValue: (value: Value) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const value of values) {
    results.push(mapValue(value));
    yield;
  }
  return results;
}
