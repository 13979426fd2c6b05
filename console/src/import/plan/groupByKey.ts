import { completeSteps, type Steps } from './steps';

type GetKey<Value> = (value: Value) => string | null | undefined | false;

/** Groups `values` in a `Map`, whose keys can be any text from a file. An empty key omits its value. */
export function* groupInSteps<Value>(
  values: readonly Value[],
  getKey: GetKey<Value>,
): Steps<Map<string, Value[]>> {
  const groups = new Map<string, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = key && groups.get(key);
    if (group) group.push(value);
    else if (key) groups.set(key, [value]);
    yield;
  }
  return groups;
}

export function groupByKey<Value>(values: readonly Value[], getKey: GetKey<Value>): Map<string, Value[]> {
  return completeSteps(groupInSteps(values, getKey));
}
