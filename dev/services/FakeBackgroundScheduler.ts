import type { BackgroundScheduler, BackgroundTask } from '@/services/background/BackgroundScheduler';

/** Runs the task only on request, because neither a browser nor Expo Go has background tasks. */
export class FakeBackgroundScheduler implements BackgroundScheduler {
  private task: BackgroundTask | null = null;

  async scheduleTask(task: BackgroundTask): Promise<void> {
    this.task = task;
  }

  async runTask(): Promise<void> {
    await this.task?.(new AbortController().signal);
  }
}
