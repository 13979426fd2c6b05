/** `signal` is aborted when the system is about to suspend the app. */
export type BackgroundTask = (signal: AbortSignal) => Promise<void>;

export interface BackgroundScheduler {
  /**
   * Runs the app's one task whenever the system allows. It must be called while the entry module is evaluated,
   * because the system can start the app for the task alone, with no screen.
   */
  scheduleTask(runTask: BackgroundTask): Promise<void>;
}
