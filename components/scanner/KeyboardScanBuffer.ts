/** Far longer than a label's text, so a new code never starts with the text that was cleared. */
const MAX_CONSUMED_LENGTH = 256;

/**
 * Splits the text of a handheld scanner's input into codes. The input cannot be emptied after each code: a phone
 * ignores `clear()` while keys that React has not rendered are pending, and Android submits a hardware Enter key
 * twice, on key down and on key up.
 */
export class KeyboardScanBuffer {
  private consumedText = '';

  /** Returns the part of `text` that follows the text of the previous call. */
  consumeText(text: string): string {
    const code = text.startsWith(this.consumedText) ? text.slice(this.consumedText.length) : text;
    this.consumedText = text;
    return code;
  }

  shouldClearInput(): boolean {
    return this.consumedText.length > MAX_CONSUMED_LENGTH;
  }
}
