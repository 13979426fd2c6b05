import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import { HOUR_MS } from '@/domain/time';

/** Virtual time. Timers run in a deterministic order, and only while a test advances the clock. */
export class MemoryClock {
  /** Called after each timer, once every promise reaction that it caused has run. */
  onIdle = () => {};
  /** Sorted by descending due time, so the next timer is the last. */
  #timers = [];

  constructor(now) {
    this.now = now;
  }

  getTime = () => this.now;

  startTimer = (callback, delayMs) => {
    const timer = { callback, dueAt: this.now + Math.ceil(delayMs) };
    this.#timers.splice(this.#timers.findLastIndex(({ dueAt }) => dueAt > timer.dueAt) + 1, 0, timer);
    return () => {
      const index = this.#timers.indexOf(timer);
      if (index !== -1) this.#timers.splice(index, 1);
    };
  };

  /** Resolves after `delayMs` of virtual time. A delay of zero needs no advance of the clock. */
  async waitFor(delayMs) {
    if (delayMs > 0) await new Promise((resolve) => this.startTimer(resolve, delayMs));
  }

  async advanceBy(durationMs) {
    await this.advanceUntil(() => false, durationMs);
  }

  /** Runs timers until `isDone()` or for `timeoutMs`. Returns the last value of `isDone()`. */
  async advanceUntil(isDone, timeoutMs = HOUR_MS) {
    const deadline = this.now + timeoutMs;
    for (;;) {
      await waitForMicrotasks();
      this.onIdle();
      if (isDone()) return true;
      if (!(this.#timers.at(-1)?.dueAt <= deadline)) break;
      const { callback, dueAt } = this.#timers.pop();
      this.now = Math.max(this.now, dueAt);
      callback();
    }
    this.now = deadline;
    return false;
  }

  /** Passes time as for suspended apps: timers that fall due run once, at the next advance. */
  skipTime(durationMs) {
    this.now += durationMs;
  }
}

/** The result of a call by a killed process, or of a lost message. */
export function createUnsettledPromise() {
  return new Promise(() => {});
}
