import { escapeRegExp, mapValues } from 'es-toolkit';

import type { Failure, MessageParams } from '@/domain/operations/errors';
import type { StoredOperationResult } from '@/domain/operations/types';

import type { Erasure } from './types';

/** Replaces only a whole value or list entry, so that "Ana Ruiz" leaves "Ana Ruiz Soto" alone. */
function replaceEntries(value: string, { replacements }: Erasure): string {
  return replacements
    .filter(({ text }) => value.includes(text))
    .reduce(
      (result, { text, replacement }) =>
        result.replace(
          new RegExp(`(?<=^|[,;:·] |\\()${escapeRegExp(text)}(?=$|[,;:)]| ·)`, 'g'),
          () => replacement,
        ),
      value,
    );
}

export function eraseFromParams(params: MessageParams, erasure: Erasure): MessageParams {
  return mapValues(params, (value) => (typeof value === 'string' ? replaceEntries(value, erasure) : value));
}

/** A failure can repeat what its operation or a record held. The result stays, so that nothing applies twice. */
export function eraseFromResult(result: StoredOperationResult, erasure: Erasure): StoredOperationResult {
  const eraseFromFailure = ({ code, params }: Failure): Failure => ({
    code,
    params: result.userId === erasure.userId ? {} : eraseFromParams(params, erasure),
  });
  return {
    ...result,
    error: result.error && eraseFromFailure(result.error),
    rejectedLines: result.rejectedLines.map((line) => ({ ...line, error: eraseFromFailure(line.error) })),
  };
}
