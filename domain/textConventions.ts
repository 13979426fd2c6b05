/** Returns the value of `text` under `convention`, or null when it has none. */
type ConventionParser<Convention, Value> = (text: string, convention: Convention) => Value | null;

/** Lists the distinct values that `text` can mean. `preferredConvention` decides only where there would be several. */
export function listReadings<Convention, Value>(
  text: string,
  conventions: readonly Convention[],
  parseText: ConventionParser<Convention, Value>,
  preferredConvention?: Convention,
): Value[] {
  const preferredValue = preferredConvention ? parseText(text, preferredConvention) : null;
  if (preferredValue !== null) return [preferredValue];
  const values = conventions.map((convention) => parseText(text, convention));
  return [...new Set(values.filter((value) => value !== null))];
}

/** Returns the convention that some of `texts` require and none contradicts. */
export function inferConvention<Convention>(
  texts: readonly string[],
  conventions: readonly Convention[],
  parseText: ConventionParser<Convention, unknown>,
): Convention | undefined {
  const requiredConventions = new Set(
    [...new Set(texts)].flatMap((text) => {
      const validConventions = conventions.filter((convention) => parseText(text, convention) !== null);
      return validConventions.length === 1 ? validConventions : [];
    }),
  );
  return requiredConventions.size === 1 ? [...requiredConventions][0] : undefined;
}
