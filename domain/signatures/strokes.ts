import { clamp, sum } from 'es-toolkit';
import { z } from 'zod';

/** The grid on which a signature is stored, whatever the size of the screen. */
export const SIGNATURE_WIDTH = 400;
export const SIGNATURE_HEIGHT = 160;
export const MAX_SIGNATURE_POINT_COUNT = 400;

const STROKE_START = -1;
/** In grid units. A tap or a brush of a glove is shorter. */
const MIN_SIGNATURE_LENGTH = 40;
const MIN_POINT_DISTANCE = 2;

export interface SignaturePoint {
  x: number;
  y: number;
}

export type Stroke = readonly SignaturePoint[];

/** Each stroke is `STROKE_START`, then `y * SIGNATURE_WIDTH + x` for each point. Firestore stores no nested lists. */
export const encodedStrokesSchema = z
  .array(
    z
      .int()
      .min(STROKE_START)
      .max(SIGNATURE_WIDTH * SIGNATURE_HEIGHT - 1),
  )
  .max(MAX_SIGNATURE_POINT_COUNT, { abort: true })
  .refine((points) => isSignature(decodeStrokes(points)), 'points must form a line');

function getDistance(from: SignaturePoint, to: SignaturePoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function isSignature(strokes: readonly Stroke[]): boolean {
  const distances = strokes.flatMap((stroke) =>
    stroke.map((point, index) => getDistance(stroke[index - 1] ?? point, point)),
  );
  return sum(distances) >= MIN_SIGNATURE_LENGTH;
}

function encodePoint({ x, y }: SignaturePoint): number {
  return (
    clamp(Math.round(y), 0, SIGNATURE_HEIGHT - 1) * SIGNATURE_WIDTH +
    clamp(Math.round(x), 0, SIGNATURE_WIDTH - 1)
  );
}

/** Keeps both ends of `stroke`, and between them the points that are at least `minDistance` apart. */
function simplifyStroke(stroke: Stroke, minDistance: number): Stroke {
  const keptPoints: SignaturePoint[] = [];
  stroke.forEach((point, index) => {
    const previous = keptPoints.at(-1);
    if (!previous || index === stroke.length - 1 || getDistance(previous, point) >= minDistance)
      keptPoints.push(point);
  });
  return keptPoints;
}

/** Returns the most detailed form of `strokes` within `MAX_SIGNATURE_POINT_COUNT` numbers. */
export function encodeStrokes(strokes: readonly Stroke[], minDistance = MIN_POINT_DISTANCE): number[] {
  const points = strokes.flatMap((stroke) => [
    STROKE_START,
    ...simplifyStroke(stroke, minDistance).map(encodePoint),
  ]);
  return points.length > MAX_SIGNATURE_POINT_COUNT && minDistance < SIGNATURE_WIDTH
    ? encodeStrokes(strokes, minDistance * 1.5)
    : points.slice(0, MAX_SIGNATURE_POINT_COUNT);
}

export function decodeStrokes(points: readonly number[]): Stroke[] {
  const strokes: SignaturePoint[][] = [];
  for (const point of points) {
    if (point === STROKE_START) strokes.push([]);
    else strokes.at(-1)?.push({ x: point % SIGNATURE_WIDTH, y: Math.floor(point / SIGNATURE_WIDTH) });
  }
  return strokes;
}
