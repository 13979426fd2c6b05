import execa from 'execa';

/** `mode` is an option of `pdftotext`: `-layout` keeps columns on one line, and `-bbox` adds each word's position. */
export async function extractPdfText(pdfBytes, mode = '-layout') {
  return (await execa('pdftotext', [mode, '-', '-'], { input: Buffer.from(pdfBytes) })).stdout;
}
