import type { Unsubscribe } from './ports';

export class Emitter<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  readonly addListener = (listener: (event: Event) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emitEvent(event: Event): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
