import { merge } from 'es-toolkit';

type Intersection<Areas> = Areas extends [infer First, ...infer Rest] ? First & Intersection<Rest> : unknown;

/** Merges the areas' strings. Groups such as `errors` and `operations` collect keys from several areas. */
export function mergeAreas<Areas extends object[]>(...areas: Areas): Intersection<Areas> {
  return areas.reduce((merged, area) => merge(merged, area), {}) as Intersection<Areas>;
}
