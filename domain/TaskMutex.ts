import { Mutex, noop } from 'es-toolkit';

/** A mutex that is held for the duration of a task. Tasks run in arrival order. */
export class TaskMutex extends Mutex {
  async runTask<Value>(task: () => Value | Promise<Value>): Promise<Value> {
    await this.acquire();
    try {
      return await task();
    } finally {
      this.release();
    }
  }

  waitUntilIdle(): Promise<void> {
    return this.runTask(noop);
  }
}
