import type { Coordinates } from '@/domain/detections/coordinates';

export interface LocationProvider {
  /** Asks for foreground permission once. Returns null when it is denied or no position arrives in time. */
  getCoordinates(): Promise<Coordinates | null>;
}
