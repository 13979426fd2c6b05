import type { TFunction } from 'i18next';

import { toFailure, type MessageParams } from '@/domain/operations/errors';
import { formatFailure } from '@/lib/formatMessages';

export const PLAN_PDF_LIMITS = { maxMegabytes: 300, maxPageCount: 1000, pageTimeoutSeconds: 120 };

/** Some writers pad a file after its end marker. */
const PDF_TRAILER_SEARCH_BYTES = 64 * 1024;

type PlanPdfErrorCode =
  'tooLarge' | 'tooManyPages' | 'encrypted' | 'damaged' | 'readerUnavailable' | 'pageUnreadable';

/** Each code has a message under `console.plans.errors`. */
export class PlanPdfError extends Error {
  constructor(
    readonly code: PlanPdfErrorCode,
    readonly params: MessageParams = {},
  ) {
    super(`PDF refused with code ${code}`);
  }
}

export function formatPlanPdfError(t: TFunction, error: unknown): string {
  if (!(error instanceof PlanPdfError)) return formatFailure(t, toFailure(error));
  return t(`console.plans.errors.${error.code}`, { ...PLAN_PDF_LIMITS, ...error.params });
}

export function isPdfFile({ type, name }: File): boolean {
  return type === 'application/pdf' || /\.pdf$/i.test(name);
}

/** Reads only the end of `file`. The reader would repair a truncated one, and draw its lost content as blank. */
export async function assertCompletePdf(file: Blob): Promise<void> {
  if (file.size > PLAN_PDF_LIMITS.maxMegabytes * 1024 * 1024) throw new PlanPdfError('tooLarge');
  if (!(await file.slice(-PDF_TRAILER_SEARCH_BYTES).text()).includes('%%EOF'))
    throw new PlanPdfError('damaged');
}
