import { isPlainObject } from 'es-toolkit';

function isNormalized(value: unknown): boolean {
  if (typeof value === 'string') return value.isWellFormed();
  if (typeof value === 'number') return Number.isFinite(value) && !Object.is(value, -0);
  if (typeof value === 'boolean' || value === null) return true;
  if (Array.isArray(value)) return value.every(isNormalized);
  return isPlainObject(value) && Object.values(value).every(isNormalized);
}

/**
 * Returns `value` as JSON represents it, with U+FFFD for each lone surrogate, which is what remains of an
 * emoji that a length limit cut in two. Firestore refuses undefined and lone surrogates, and a callable
 * cannot return NaN.
 */
export function normalizeJson<Value>(value: Value): Value {
  if (isNormalized(value)) return value;
  return JSON.parse(JSON.stringify(value ?? null), (_key, member: unknown) =>
    typeof member === 'string' ? member.toWellFormed() : member,
  ) as Value;
}
