import { useEffect, useState } from 'react';

import type { PdfPage } from './pageChoices';
import { assertCompletePdf, PlanPdfError } from './pdfFile';
import type { PlanPdf } from './PlanPdf';

export interface OpenedPdf {
  fileName: string;
  pdf: PlanPdf;
  pages: PdfPage[];
}

/** The document stays open until `signal` is aborted. */
async function openPdf(file: File, signal: AbortSignal): Promise<OpenedPdf> {
  await assertCompletePdf(file);
  const reader = await import('./PlanPdf').catch(() => {
    throw new PlanPdfError('readerUnavailable');
  });
  const bytes = new Uint8Array(await file.arrayBuffer());
  signal.throwIfAborted();
  const pdf = new reader.PlanPdf(bytes);
  signal.addEventListener('abort', () => void pdf.closeDocument());
  return { fileName: file.name, pdf, pages: await pdf.listPages() };
}

/** Keeps `file` open while the component is mounted. Both results are undefined until it has opened or failed. */
export function usePlanPdf(file: File | null): { openedPdf?: OpenedPdf; error?: unknown } {
  const [result, setResult] = useState<{ file: File; openedPdf?: OpenedPdf; error?: unknown }>();
  useEffect(() => {
    if (!file) return;
    const controller = new AbortController();
    const { signal } = controller;
    openPdf(file, signal).then(
      (openedPdf) => signal.aborted || setResult({ file, openedPdf }),
      (error: unknown) => signal.aborted || setResult({ file, error }),
    );
    return () => controller.abort();
  }, [file]);
  return result?.file === file ? result : {};
}
