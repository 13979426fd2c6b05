import type { Coordinates } from '@/domain/detections/coordinates';

export interface LocationProvider {
  /** Asks for foreground permission unless the user denied it. Returns null without it or a timely position. */
  getCoordinates(): Promise<Coordinates | null>;
}
