/** Text that a spreadsheet would run as a formula, or change by reading it as a number or a date. */
export const CONVERTIBLE_TEXT = new RegExp(
  [
    /^\s*[=+\-@＝＋－＠]|^[\t\r']/,
    /^(?:0\d[\d.,]*|\d{12,}|\d+\.\d*0|\d+e[+-]?\d+)$/,
    /^(?:\d{1,2}[-/]\d{1,4}(?:[-/]\d{1,4})?|\d{4}[-/]\d{1,2})$/,
    /^(?:jan|ene|feb|mar|apr|abr|may|jun|jul|aug|ago|sep|oct|nov|dec|dic)[-/ ]?\d{1,4}$/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'i',
);

/** Removes the apostrophe that an export puts before `CONVERTIBLE_TEXT`. */
export function unescapeCell(text: string): string {
  return text.startsWith("'") && CONVERTIBLE_TEXT.test(text.slice(1)) ? text.slice(1) : text;
}
