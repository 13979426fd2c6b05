import { sizes } from '@/components/theme/tokens';

import { toFramePoint, type PlanLayout, type Point, type Viewport } from './planGeometry';

export const PIN_SIZE = sizes.touchTarget;
/** Pins this far outside the frame stay mounted, so a pan reveals them before the next render. */
export const OVERSCAN = 2 * PIN_SIZE;
/** Above the number of pin-sized cells across any sheet at full zoom. */
const GRID_STRIDE = 4096;
const NEIGHBOR_OFFSETS = [0, -1, 1].flatMap((row) => [0, -1, 1].map((column) => row * GRID_STRIDE + column));

/** Pins that would overlap. The cluster is drawn at the position of the first. */
export type PinCluster<Pin> = [Pin, ...Pin[]];

/** Groups `pins` so that no two touch targets overlap at `zoom` or above. Takes linear time. */
export function clusterPins<Pin extends Point>(
  pins: readonly Pin[],
  { sheet }: PlanLayout,
  zoom: number,
): PinCluster<Pin>[] {
  const cellWidth = PIN_SIZE / (sheet.width * zoom);
  const cellHeight = PIN_SIZE / (sheet.height * zoom);
  const clustersByCell = new Map<number, PinCluster<Pin>>();

  function findCluster(pin: Pin, cell: number): PinCluster<Pin> | undefined {
    for (const offset of NEIGHBOR_OFFSETS) {
      const cluster = clustersByCell.get(cell + offset);
      if (
        cluster &&
        Math.abs(cluster[0].x - pin.x) < cellWidth &&
        Math.abs(cluster[0].y - pin.y) < cellHeight
      ) {
        return cluster;
      }
    }
    return undefined;
  }

  for (const pin of pins) {
    const cell = Math.floor(pin.y / cellHeight) * GRID_STRIDE + Math.floor(pin.x / cellWidth);
    const cluster = findCluster(pin, cell);
    if (cluster) cluster.push(pin);
    else clustersByCell.set(cell, [pin]);
  }
  return Array.from(clustersByCell.values());
}

export function isNearFrame(layout: PlanLayout, viewport: Viewport, pin: Point): boolean {
  const { x, y } = toFramePoint(layout, viewport, pin);
  const { width, height } = layout.frame;
  return x > -OVERSCAN && x < width + OVERSCAN && y > -OVERSCAN && y < height + OVERSCAN;
}
