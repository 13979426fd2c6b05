import { fromByteArray } from 'base64-js';
import boldFontUrl from 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf?url';
import regularFontUrl from 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf?url';
import { limitAsync } from 'es-toolkit';

import { downloadFile } from '@/console/src/export/downloadFile';
import { encodeImage } from '@/console/src/forms/encodeImage';
import type { PhotoVariant } from '@/domain/photos/mediaProtocol';
import type { MediaStore } from '@/sync/photos/mediaPorts';
import { isPermanentMediaError } from '@/sync/photos/MediaQueue';

import { createDocumentPdf, type DocumentPdfOptions } from './createDocumentPdf';
import type { PrintableDocument } from './documentBlocks';

const MAX_PARALLEL_PHOTO_COUNT = 4;
/** About 350 dots per inch at the largest printed size. */
const MAX_PRINTED_EDGE_PIXELS = 1200;

/** Returns the number of photos that the document states as unavailable. A retryable error fails the download. */
export async function downloadDocumentPdf(
  document: PrintableDocument,
  mediaStore: MediaStore,
  options: Omit<DocumentPdfOptions, 'fontSources' | 'loadPhoto'>,
): Promise<number> {
  let unavailablePhotoCount = 0;

  async function loadPhoto(url: string, variant: PhotoVariant): Promise<string | null> {
    try {
      const file = new Blob([(await mediaStore.download(url, { variant })) as BlobPart]);
      const { bytes } = await encodeImage(file, MAX_PRINTED_EDGE_PIXELS);
      return `data:image/jpeg;base64,${fromByteArray(bytes)}`;
    } catch (error) {
      if (!isPermanentMediaError(error)) throw error;
      unavailablePhotoCount += 1;
      return null;
    }
  }

  const pdf = await createDocumentPdf(document, {
    ...options,
    loadPhoto: limitAsync(loadPhoto, MAX_PARALLEL_PHOTO_COUNT),
    fontSources: {
      normal: new URL(regularFontUrl, location.href).href,
      bold: new URL(boldFontUrl, location.href).href,
    },
  });
  downloadFile(document.title, 'pdf', pdf);
  return unavailablePhotoCount;
}
