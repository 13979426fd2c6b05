import boldFontUrl from 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf?url';
import regularFontUrl from 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf?url';

import { downloadFile } from '@/console/src/export/downloadFile';

import { createLabelPdf, type LabelPdfOptions } from './createLabelPdf';
import type { LabelContent } from './labelContents';

async function fetchFont(url: string): Promise<ArrayBuffer> {
  return (await fetch(url)).arrayBuffer();
}

export async function downloadLabelPdf(
  title: string,
  labels: readonly LabelContent[],
  options: Omit<LabelPdfOptions, 'fontFiles'>,
): Promise<void> {
  const [regular, bold] = await Promise.all([fetchFont(regularFontUrl), fetchFont(boldFontUrl)]);
  downloadFile(title, 'pdf', await createLabelPdf(labels, { ...options, fontFiles: { regular, bold } }));
}
