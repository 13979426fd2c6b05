const INCH = 72;
const MILLIMETER = INCH / 25.4;

/** All lengths are PDF points. */
export interface LabelLayout {
  pageSize: [width: number, height: number];
  labelWidth: number;
  labelHeight: number;
  columnCount: number;
  rowCount: number;
  columnGap: number;
}

export const LABEL_LAYOUTS = {
  avery5160: {
    pageSize: [8.5 * INCH, 11 * INCH],
    labelWidth: 2.625 * INCH,
    labelHeight: INCH,
    columnCount: 3,
    rowCount: 10,
    columnGap: 0.125 * INCH,
  },
  averyL7160: {
    pageSize: [210 * MILLIMETER, 297 * MILLIMETER],
    labelWidth: 63.5 * MILLIMETER,
    labelHeight: 38.1 * MILLIMETER,
    columnCount: 3,
    rowCount: 7,
    columnGap: 2.54 * MILLIMETER,
  },
  roll: {
    pageSize: [2.25 * INCH, 1.25 * INCH],
    labelWidth: 2.25 * INCH,
    labelHeight: 1.25 * INCH,
    columnCount: 1,
    rowCount: 1,
    columnGap: 0,
  },
} satisfies Record<string, LabelLayout>;

export type LabelLayoutName = keyof typeof LABEL_LAYOUTS;

export function countLabelsPerPage({ columnCount, rowCount }: LabelLayout): number {
  return columnCount * rowCount;
}

/** Returns the lower left corner of the label at `positionIndex`. The grid is centered and fills by rows. */
export function getLabelOrigin(layout: LabelLayout, positionIndex: number): { x: number; y: number } {
  const { pageSize, labelWidth, labelHeight, columnCount, rowCount, columnGap } = layout;
  const columnPitch = labelWidth + columnGap;
  const gridLeft = (pageSize[0] - columnCount * columnPitch + columnGap) / 2;
  const gridTop = (pageSize[1] + rowCount * labelHeight) / 2;
  return {
    x: gridLeft + (positionIndex % columnCount) * columnPitch,
    y: gridTop - (Math.floor(positionIndex / columnCount) + 1) * labelHeight,
  };
}
