/** Runs asynchronous tasks one at a time, in order. A failed task does not affect the next. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  runTask<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await this.tail;
  }
}
