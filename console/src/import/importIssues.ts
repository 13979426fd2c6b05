import type { TFunction } from 'i18next';

import type importStrings from '@/console/src/locales/en/imports';
import type { MessageParams } from '@/domain/operations/errors';

/** The characters of a cell that a message quotes. */
export const MAX_QUOTED_LENGTH = 60;

export type ImportIssueCode = keyof (typeof importStrings)['importIssues'];

/** Why a file or row is refused, or what the user should know about a row. */
export interface ImportIssue {
  code: ImportIssueCode;
  params?: MessageParams;
}

/** Refuses the row that is being read or, outside a row, the whole file. */
export class ImportError extends Error {
  readonly issue: ImportIssue;

  constructor(
    code: ImportIssueCode,
    params: MessageParams = {},
    readonly rowNumber: number | null = null,
  ) {
    super(`Import refused with code ${code}`);
    this.issue = { code, params };
  }
}

/** Returns the result of `runStep`, or the `ImportError` that it throws. */
export function catchImportError<Result>(runStep: () => Result): Result | ImportError {
  try {
    return runStep();
  } catch (error) {
    if (error instanceof ImportError) return error;
    throw error;
  }
}

export function formatImportIssue(t: TFunction, { code, params }: ImportIssue): string {
  return t(`console.importIssues.${code}`, { replace: params });
}
