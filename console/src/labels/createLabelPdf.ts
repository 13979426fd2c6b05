import fontkit from '@pdf-lib/fontkit';
import { clamp, delay, sumBy } from 'es-toolkit';
import {
  concatTransformationMatrix,
  PDFDocument,
  PDFOperator,
  PDFOperatorNames,
  popGraphicsState,
  PrintScaling,
  pushGraphicsState,
  type PDFPage,
} from 'pdf-lib';
import { create as createQrCode } from 'qrcode';

import type { LabelContent } from './labelContents';
import { LabelFont } from './LabelFont';
import { countLabelsPerPage, getLabelOrigin, type LabelLayout } from './labelLayouts';

/** The blank border that ISO/IEC 18004 requires around a QR code. */
const QUIET_ZONE_MODULE_COUNT = 4;
const MAX_QR_WIDTH_FRACTION = 0.46;
const TEXT_RIGHT_MARGIN = 7;
const LINE_HEIGHT = 1.18;
const MIN_FONT_SIZE = 6;
const LABELS_PER_TASK = 60;

export interface LabelPdfOptions {
  layout: LabelLayout;
  /** The number of labels already peeled off the first sheet. */
  firstPositionIndex: number;
  companyName: string;
  fontFiles: Record<'regular' | 'bold', Uint8Array | ArrayBuffer>;
}

/** Draws the code and its quiet zone in a square, as one vector path, so that no seams print between modules. */
function drawQrCode(page: PDFPage, text: string, x: number, y: number, sideLength: number): void {
  const { size, data } = createQrCode(text, { errorCorrectionLevel: 'M' }).modules;
  const moduleSize = sideLength / (size + 2 * QUIET_ZONE_MODULE_COUNT);
  const margin = QUIET_ZONE_MODULE_COUNT * moduleSize;
  const rectangles: string[] = [];
  for (let rowIndex = 0; rowIndex < size; rowIndex += 1) {
    const rowBits = data.subarray(rowIndex * size, (rowIndex + 1) * size).join('');
    for (const run of rowBits.matchAll(/1+/g))
      rectangles.push(`${run.index} ${rowIndex} ${run[0].length} 1 re`);
  }
  page.pushOperators(
    pushGraphicsState(),
    concatTransformationMatrix(moduleSize, 0, 0, -moduleSize, x + margin, y + sideLength - margin),
    PDFOperator.of(PDFOperatorNames.FillNonZero, [rectangles.join('\n')]),
    popGraphicsState(),
  );
}

function layOutText(
  label: LabelContent,
  companyName: string,
  { regular, bold }: Record<'regular' | 'bold', LabelFont>,
  maxWidth: number,
) {
  // A cut-off asset number could be taken for another one, so it shrinks and wraps first.
  const identifierSize = clamp(Math.floor(maxWidth / bold.measureText(label.identifier)), MIN_FONT_SIZE, 11);
  const paragraphs = [
    { text: label.identifier, font: bold, size: identifierSize, maxLineCount: 2 },
    { text: label.name, font: label.identifier ? regular : bold, size: 9, maxLineCount: 2 },
    { text: label.detail || companyName, font: regular, size: 7, maxLineCount: 1 },
    { text: label.code, font: regular, size: 7, maxLineCount: 1 },
  ];
  return paragraphs.flatMap(({ text, font, size, maxLineCount }) =>
    font.wrapText(text, size, maxWidth, maxLineCount).map((line) => ({ line, font: font.pdfFont, size })),
  );
}

export async function createLabelPdf(
  labels: readonly LabelContent[],
  { layout, firstPositionIndex, companyName, fontFiles }: LabelPdfOptions,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const fonts = {
    regular: new LabelFont(await pdf.embedFont(fontFiles.regular, { subset: true })),
    bold: new LabelFont(await pdf.embedFont(fontFiles.bold, { subset: true })),
  };
  const { labelWidth, labelHeight } = layout;
  const qrSideLength = Math.min(labelHeight, labelWidth * MAX_QR_WIDTH_FRACTION);
  let page = pdf.addPage(layout.pageSize);

  for (const [labelIndex, label] of labels.entries()) {
    // Lets the browser paint and handle input during a long run.
    if (labelIndex % LABELS_PER_TASK === 0) await delay(0);
    const positionIndex = (firstPositionIndex + labelIndex) % countLabelsPerPage(layout);
    if (positionIndex === 0 && labelIndex > 0) page = pdf.addPage(layout.pageSize);
    const { x, y } = getLabelOrigin(layout, positionIndex);
    drawQrCode(page, label.url, x, y + (labelHeight - qrSideLength) / 2, qrSideLength);
    const lines = layOutText(label, companyName, fonts, labelWidth - qrSideLength - TEXT_RIGHT_MARGIN);
    let lineTop = y + (labelHeight + sumBy(lines, ({ size }) => size * LINE_HEIGHT)) / 2;
    for (const { line, font, size } of lines) {
      page.drawText(line, { x: x + qrSideLength, y: lineTop - size * 0.92, font, size });
      lineTop -= size * LINE_HEIGHT;
    }
  }
  return pdf.save();
}
