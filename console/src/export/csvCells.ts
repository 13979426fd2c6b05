/** The longest string constant that Excel accepts. */
const MAX_CONSTANT_LENGTH = 255;
const STRING_CONSTANT = /^="([^"]+)"$/;

/** Text that a spreadsheet would run as a formula, or that starts like escaped text. */
const FORMULA_TEXT = /^\s*[=+\-@＝＋－＠]|^[\t\r']/;

/** Text that a spreadsheet would change by reading it as another type. It cannot contain a quotation mark. */
const NUMERIC_TEXT = new RegExp(
  [
    /^(?:0\d[\d.,]*|\d{12,}|\d+\.\d*0|\d+e[+-]?\d+|[+-]\d[\d ./-]*)$/,
    /^(?:\d{1,2}[-/]\d{1,4}(?:[-/]\d{1,4})?|\d{4}[-/]\d{1,2})$/,
    /^(?:\d+(?:,\d+)+|\d+%|\d+(?::\d\d){1,2}|true|false)$/,
    /^(?:jan|ene|feb|mar|apr|abr|may|jun|jul|aug|ago|sep|oct|nov|dec|dic)[-/ ]?\d{1,4}$/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'i',
);

export function isConvertibleText(text: string): boolean {
  return FORMULA_TEXT.test(text) || NUMERIC_TEXT.test(text);
}

/**
 * A spreadsheet shows the constant `="00731"` as 00731. Other convertible text gets a visible apostrophe instead,
 * because a constant is saved to CSV as its bare value, which the next reader would run.
 */
export function escapeCell(text: string): string {
  if (text.length <= MAX_CONSTANT_LENGTH && NUMERIC_TEXT.test(text)) return `="${text}"`;
  return isConvertibleText(text) ? `'${text}` : text;
}

/** Reverses `escapeCell`. Exports of release 1.0.0 have the apostrophe before numeric text too. */
export function unescapeCell(text: string): string {
  if (text.startsWith("'") && isConvertibleText(text.slice(1))) return text.slice(1);
  return STRING_CONSTANT.exec(text)?.[1] ?? text;
}
