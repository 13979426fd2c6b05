const RETAIL_CODE = /^(?:\d{8}|\d{11,14})$/;
const UPC_E = /^[01]\d{7}$/;
/** GS1 application identifier 01 as an element string, in brackets, and in a Digital Link URL. */
const GS1_PATTERNS = [
  /^01(\d{14})/,
  /\(01\) ?(\d{14})/,
  /^HTTPS?:\/\/[^?#]*\/01\/(\d{8}|\d{12,14})(?:[/?#]|$)/,
];

export function hasValidCheckDigit(gtin: string): boolean {
  let sum = 0;
  for (let index = 0; index < gtin.length; index += 1) {
    sum += Number(gtin[index]) * ((gtin.length - index) % 2 === 0 ? 3 : 1);
  }
  return sum % 10 === 0;
}

/** Expands 8 UPC-E digits to the 12 digits of the equivalent UPC-A. */
function expandUpcE(code: string): string {
  const mode = code.charAt(6);
  const checkDigit = code.charAt(7);
  if (mode <= '2') return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${checkDigit}`;
  if (mode === '3') return `${code.slice(0, 4)}00000${code.slice(4, 6)}${checkDigit}`;
  if (mode === '4') return `${code.slice(0, 5)}00000${code.slice(5, 6)}${checkDigit}`;
  return `${code.slice(0, 6)}0000${mode}${checkDigit}`;
}

/**
 * Lists the GTIN-14 values that a normalised `code` can stand for. Eight digits without a `format` can be
 * either EAN-8 or UPC-E, so both are listed when the UPC-E check digit is valid.
 */
export function listGtins(code: string, format: string | null): string[] {
  const digits = code.replace(/[ -]/g, '');
  if (RETAIL_CODE.test(digits)) {
    const gtin = digits.padStart(14, '0');
    if (!UPC_E.test(digits) || format === 'ean8') return [gtin];
    const expandedGtin = expandUpcE(digits).padStart(14, '0');
    if (format === 'upc_e') return [expandedGtin];
    return hasValidCheckDigit(expandedGtin) ? [gtin, expandedGtin] : [gtin];
  }
  for (const pattern of GS1_PATTERNS) {
    const gtin = pattern.exec(code)?.[1]?.padStart(14, '0');
    if (gtin && hasValidCheckDigit(gtin)) return [gtin];
  }
  return [];
}
