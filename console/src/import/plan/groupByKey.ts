/** Groups `values` in a `Map`, whose keys can be any text from a file. An empty key omits its value. */
export function groupByKey<T>(
  values: readonly T[],
  getKey: (value: T) => string | null | undefined,
): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = key && groups.get(key);
    if (group) group.push(value);
    else if (key) groups.set(key, [value]);
  }
  return groups;
}
