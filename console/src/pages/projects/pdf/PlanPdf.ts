import { noop, range, withTimeout } from 'es-toolkit';
import {
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
  type PDFDocumentLoadingTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';

import { computeFileDigest } from '@/domain/photos/mediaProtocol';
import { MAX_PHOTO_BYTES } from '@/domain/photos/photos';
import { TaskMutex } from '@/domain/TaskMutex';
import { SECOND_MS } from '@/domain/time';

import type { PdfPage } from './pageChoices';
import { createAssetFactory } from './pdfAssets';
import { PLAN_PDF_LIMITS, PlanPdfError } from './pdfFile';

GlobalWorkerOptions.workerSrc = workerUrl;

const PDF_POINTS_PER_INCH = 72;
const MAX_PIXELS_PER_INCH = 300;
const PDF_TIMEOUT_MS = PLAN_PDF_LIMITS.pageTimeoutSeconds * SECOND_MS;

/** The first that fits is used. PNG keeps line work sharp; a scan is far smaller as JPEG. */
const PAGE_ENCODINGS = [
  { type: 'image/png', maxBytes: MAX_PHOTO_BYTES / 4 },
  { type: 'image/jpeg', quality: 0.8, maxBytes: MAX_PHOTO_BYTES },
  { type: 'image/jpeg', quality: 0.4, maxBytes: MAX_PHOTO_BYTES },
];

async function encodeCanvas(canvas: HTMLCanvasElement): Promise<Blob> {
  for (const { type, quality, maxBytes } of PAGE_ENCODINGS) {
    const blob = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, type, quality));
    if (blob && blob.size <= maxBytes) return blob;
  }
  throw new RangeError(`No encoding of the page fits ${MAX_PHOTO_BYTES} bytes`);
}

/** A PDF in a worker of its own. Only page content is drawn: no script or action of the file runs. */
export class PlanPdf {
  private readonly worker = new PDFWorker();
  private readonly loadingTask: PDFDocumentLoadingTask;
  private readonly fileKey: string;
  /** One page at a time bounds the memory of decoded images. */
  private readonly renderMutex = new TaskMutex();
  private hasMissingAsset = false;

  constructor(data: Uint8Array) {
    const { byteCount, checksum } = computeFileDigest(data);
    this.fileKey = `${byteCount}-${checksum}`;
    this.loadingTask = getDocument({
      data,
      worker: this.worker,
      isEvalSupported: false,
      useSystemFonts: false,
      BinaryDataFactory: createAssetFactory(() => (this.hasMissingAsset = true)),
    });
  }

  async listPages(): Promise<PdfPage[]> {
    await this.worker.promise.catch(() => {
      throw new PlanPdfError('readerUnavailable');
    });
    const pdf = await withTimeout(() => this.loadingTask.promise, PDF_TIMEOUT_MS).catch(({ name }: Error) => {
      throw new PlanPdfError(name === 'PasswordException' ? 'encrypted' : 'damaged');
    });
    const pageCount = pdf.numPages;
    if (pageCount === 0) throw new PlanPdfError('damaged');
    if (pageCount > PLAN_PDF_LIMITS.maxPageCount) throw new PlanPdfError('tooManyPages', { pageCount });
    const labels = await pdf.getPageLabels();
    return range(1, pageCount + 1).map((pageNumber) => ({
      pageNumber,
      pageKey: `${this.fileKey}-${pageNumber}`,
      label: labels?.[pageNumber - 1] ?? '',
    }));
  }

  /** Throws without drawing if `signal` is aborted while earlier pages are drawn. */
  renderPage(pageNumber: number, maxEdgePixels: number, signal?: AbortSignal) {
    return this.renderMutex.runTask(async () => {
      signal?.throwIfAborted();
      const image = await withTimeout(() => this.drawPage(pageNumber, maxEdgePixels), PDF_TIMEOUT_MS).catch(
        () => {
          throw new PlanPdfError('pageUnreadable', { pageNumber });
        },
      );
      if (this.hasMissingAsset) throw new PlanPdfError('readerUnavailable');
      return image;
    });
  }

  /** A worker that is stuck in a page never answers, so it is then terminated. */
  async closeDocument(): Promise<void> {
    this.loadingTask.promise.catch(noop);
    await withTimeout(() => this.loadingTask.destroy(), SECOND_MS).catch(noop);
    this.worker.destroy();
  }

  private async drawPage(pageNumber: number, maxEdgePixels: number) {
    const page = await (await this.loadingTask.promise).getPage(pageNumber);
    const pageSize = page.getViewport({ scale: 1 });
    const scale = Math.min(
      MAX_PIXELS_PER_INCH / PDF_POINTS_PER_INCH,
      maxEdgePixels / Math.max(pageSize.width, pageSize.height),
    );
    const scaleEdge = (length: number) => Math.max(1, Math.round(length * scale));
    const size = { width: scaleEdge(pageSize.width), height: scaleEdge(pageSize.height) };
    const canvas = Object.assign(document.createElement('canvas'), size);
    try {
      // The print intent draws what a plotter would, and does not pause in a background tab.
      await page.render({ canvas, viewport: page.getViewport({ scale }), intent: 'print' }).promise;
      return { ...size, blob: await encodeCanvas(canvas) };
    } finally {
      // Frees the pixels without waiting for garbage collection.
      canvas.width = 0;
      page.cleanup();
    }
  }
}
