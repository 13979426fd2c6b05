import { expect, test } from 'vitest';
import { z } from 'zod';

import { OPERATIONS } from './operations';

function isUnbounded({ type, maxItems, maxLength, pattern, ...schema }) {
  if (type === 'array') return maxItems === undefined;
  if (type === 'object') return Boolean(schema.additionalProperties);
  const hasBoundedPattern = pattern !== undefined && !/[^\\][*+]/.test(pattern);
  return type === 'string' && !(maxLength || hasBoundedPattern || schema.enum || 'const' in schema);
}

function listUnboundedPaths(jsonSchema, path) {
  if (typeof jsonSchema !== 'object' || jsonSchema === null) return [];
  // The values that an edit saw are compared and never stored.
  if (isUnbounded(jsonSchema)) return /\.seen\w+$/.test(path) ? [] : [path];
  return Object.entries(jsonSchema).flatMap(([key, child]) => listUnboundedPaths(child, `${path}.${key}`));
}

test('every text and list in a payload has a maximum length', () => {
  const unboundedPaths = Object.entries(OPERATIONS).flatMap(([op, { schema }]) =>
    listUnboundedPaths(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), op),
  );
  expect(unboundedPaths).toEqual([]);
});
