export const MAX_ZOOM = 12;
const FRAME_PADDING = 8;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** In points: the visible area, and the sheet at zoom 1, where it just fits that area. */
export interface PlanLayout {
  frame: Size;
  sheet: Size;
}

/** `x` and `y` give the sheet point at the center of the frame, as fractions of the sheet's size. */
export interface Viewport extends Point {
  zoom: number;
}

export function createPlanLayout(frame: Size, image: Size): PlanLayout {
  const fitScale = Math.min(
    (frame.width - 2 * FRAME_PADDING) / image.width,
    (frame.height - 2 * FRAME_PADDING) / image.height,
  );
  return { frame, sheet: { width: image.width * fitScale, height: image.height * fitScale } };
}

// Gestures run on the UI thread, which can call only worklets.
function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function toFramePoint({ frame, sheet }: PlanLayout, viewport: Viewport, sheetPoint: Point): Point {
  'worklet';
  return {
    x: frame.width / 2 + (sheetPoint.x - viewport.x) * sheet.width * viewport.zoom,
    y: frame.height / 2 + (sheetPoint.y - viewport.y) * sheet.height * viewport.zoom,
  };
}

export function toSheetPoint({ frame, sheet }: PlanLayout, viewport: Viewport, framePoint: Point): Point {
  'worklet';
  return {
    x: viewport.x + (framePoint.x - frame.width / 2) / (sheet.width * viewport.zoom),
    y: viewport.y + (framePoint.y - frame.height / 2) / (sheet.height * viewport.zoom),
  };
}

/** Moves the sheet by `offset` points. It always covers the center of the frame, so it cannot get lost. */
export function panViewport({ sheet }: PlanLayout, { x, y, zoom }: Viewport, offset: Point): Viewport {
  'worklet';
  return {
    zoom,
    x: clampValue(x - offset.x / (sheet.width * zoom), 0, 1),
    y: clampValue(y - offset.y / (sheet.height * zoom), 0, 1),
  };
}

/** Multiplies the zoom by `factor` and keeps the same sheet point under `focalPoint`. */
export function zoomViewport(
  layout: PlanLayout,
  viewport: Viewport,
  factor: number,
  focalPoint: Point,
): Viewport {
  'worklet';
  const zoomed = { x: viewport.x, y: viewport.y, zoom: clampValue(viewport.zoom * factor, 1, MAX_ZOOM) };
  const displaced = toFramePoint(layout, zoomed, toSheetPoint(layout, viewport, focalPoint));
  return panViewport(layout, zoomed, { x: focalPoint.x - displaced.x, y: focalPoint.y - displaced.y });
}
