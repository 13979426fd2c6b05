/** A code counts again only after it was out of view for this long. */
const OUT_OF_VIEW_MS = 2500;

/** Turns the camera's report of every frame into one scan each time that a code comes into view. */
export class ScanDeduplicator {
  private readonly lastSeenTimesByText = new Map<string, number>();

  /** Returns whether `text` is a new scan. One that appears while `isPaused` counts after the pause. */
  recordFrame(text: string, now: number, isPaused: boolean): boolean {
    this.lastSeenTimesByText.forEach((lastSeenTime, seenText) => {
      if (now - lastSeenTime >= OUT_OF_VIEW_MS) this.lastSeenTimesByText.delete(seenText);
    });
    const isNew = !this.lastSeenTimesByText.has(text);
    if (isNew && isPaused) return false;
    this.lastSeenTimesByText.set(text, now);
    return isNew;
  }

  /** Call when the camera starts again. Otherwise the label that opened a screen would reopen it on return. */
  restartTimeouts(now: number): void {
    this.lastSeenTimesByText.forEach((_time, text) => this.lastSeenTimesByText.set(text, now));
  }
}
