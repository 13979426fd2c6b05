/** The logo, an asset tag with a check mark, as SVG paths on a square of `size` units. */
export const LOGO = {
  size: 100,
  tagPath:
    'M41 8h18a8 8 0 0 1 5.7 2.3l15 15A8 8 0 0 1 82 31v51a10 10 0 0 1-10 10H28a10 10 0 0 1-10-10V31a8 8 0 0 1 2.3-5.7l15-15A8 8 0 0 1 41 8zm9 11a6.5 6.5 0 1 0 0 13 6.5 6.5 0 0 0 0-13z',
  checkPath: 'M34 62l11.5 11.5L67 49',
  checkStrokeWidth: 10,
} as const;
